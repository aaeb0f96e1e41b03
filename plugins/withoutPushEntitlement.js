const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always adds the remote push entitlement, which local notifications do not need.
// Mods run in reverse order, so app.json must list this plugin before that one.
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
