const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets each key and value of `properties` in android/gradle.properties. */
module.exports = function withGradleValues(config, properties) {
  return withGradleProperties(config, (modConfig) => {
    for (const [key, value] of Object.entries(properties)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, key, value);
    }
    return modConfig;
  });
};
