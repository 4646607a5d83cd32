export const garageScreens = {};
