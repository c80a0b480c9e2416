const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');
const withAndroidMetadata = require('./withAndroidMetadata');
const withGradleValues = require('./withGradleValues');

const WEAR_OS_3_API_LEVEL = '30';

/** Turns the generated Android project into a Wear OS app that depends on its phone app. */
module.exports = function withWearOs(config) {
  return withPlugins(config, [
    withWatchFeature,
    withoutWindowSwipeToDismiss,
    [withAndroidMetadata, { 'com.google.android.wearable.standalone': 'false' }],
    [withGradleValues, { 'android.minSdkVersion': WEAR_OS_3_API_LEVEL }],
  ]);
};

function withWatchFeature(config) {
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ];
    return modConfig;
  });
}

/** The window's gesture finishes the activity from any screen; SwipeToDismiss.js closes one screen. */
function withoutWindowSwipeToDismiss(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:windowSwipeToDismiss',
      value: 'false',
    });
    return modConfig;
  });
}
