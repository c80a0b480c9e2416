const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Adds a <meta-data> element to <application> for each name and value of `metadata`. */
module.exports = function withAndroidMetadata(config, metadata) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(metadata)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });
};
