const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');
const withAndroidMetadata = require('./withAndroidMetadata');

const FIREBASE_METADATA = {
  firebase_messaging_auto_init_enabled: 'false',
  firebase_analytics_collection_enabled: 'false',
};

/**
 * Disables the push support that expo-notifications adds to both platforms. Mods run in reverse
 * order, so this plugin must be listed before expo-notifications.
 */
module.exports = function withoutRemoteNotifications(config) {
  return withPlugins(config, [withoutPushEntitlement, [withAndroidMetadata, FIREBASE_METADATA]]);
};

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
