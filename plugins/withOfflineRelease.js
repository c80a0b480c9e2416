const withAndroidXmlFile = require('./withAndroidXmlFile');

const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/**
 * Removes network access from Android release builds. `android.blockedPermissions` would also
 * apply to debug builds, which load their JavaScript from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withAndroidXmlFile(config, {
    sourcePath: 'release/AndroidManifest.xml',
    xml: {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      },
    },
  });
};
