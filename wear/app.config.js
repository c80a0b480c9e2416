const { expo: phoneConfig } = require('../app.json');

// Google Play requires distinct version codes for the phone and watch builds of one application id.
const VERSION_CODE_OFFSET = 1_000_000;
const BACKGROUND_COLOR = '#000000';
const ACCENT_COLOR = phoneConfig.android.adaptiveIcon.backgroundColor;

module.exports = {
  name: phoneConfig.name,
  slug: 'callstamp-wear',
  version: phoneConfig.version,
  platforms: ['android'],
  icon: '../assets/icons/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  updates: phoneConfig.updates,
  android: {
    // The Wearable Data Layer connects only apps with the same application id and signature.
    ...phoneConfig.android,
    versionCode: VERSION_CODE_OFFSET + phoneConfig.android.versionCode,
    adaptiveIcon: {
      backgroundColor: ACCENT_COLOR,
      foregroundImage: '../assets/icons/adaptive-icon.png',
      monochromeImage: '../assets/icons/adaptive-icon.png',
    },
  },
  plugins: [
    '../plugins/withWearOs',
    '../plugins/withDataExtractionRules',
    '../plugins/withOfflineRelease',
    '../plugins/withoutRemoteNotifications',
    '../plugins/withoutRightToLeft',
    '../plugins/withStorageCapacity',
    [
      'expo-notifications',
      {
        icon: '../assets/icons/notification-icon.png',
        color: ACCENT_COLOR,
        sounds: ['../assets/sounds/cycle_end.wav', '../assets/sounds/silence.wav'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: '../assets/icons/wear-splash-icon.png',
        imageWidth: 48,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
};
