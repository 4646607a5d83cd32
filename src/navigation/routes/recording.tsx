export const recordingScreens = {};
