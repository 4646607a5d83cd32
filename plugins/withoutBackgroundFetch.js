const { withInfoPlist } = require("expo/config-plugins");

/**
 * expo-task-manager adds the "fetch" background mode for background-fetch tasks. Hairpin has only a
 * location task, and App Review rejects unused modes.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
