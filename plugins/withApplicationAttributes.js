const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Sets each name and value of `attributes` on the Android manifest's <application>. */
module.exports = function withApplicationAttributes(config, attributes) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    Object.assign(application.$, attributes);
    return modConfig;
  });
};
