module.exports = {
  type: 'watch',
  name: 'CallstampWatch',
  displayName: 'Callstamp',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/icon.png',
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
};
