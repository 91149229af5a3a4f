const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications adds, which local notifications do not
 * need. Mods run in reverse order, so this plugin must be listed before that one.
 */
module.exports = function withLocalNotificationsOnly(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
};
