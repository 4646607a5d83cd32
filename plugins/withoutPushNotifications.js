const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * expo-widgets always adds the push entitlement and declares Live Activities. Hairpin uses neither,
 * and the entitlement would need a provisioning profile with push enabled.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutPushNotifications(config) {
  const configWithoutEntitlement = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(configWithoutEntitlement, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
};
