const withApplicationAttributes = require('./withApplicationAttributes');

/** The app is in English. A right-to-left system language would mirror it, the keypad included. */
module.exports = function withoutRightToLeft(config) {
  return withApplicationAttributes(config, { 'android:supportsRtl': 'false' });
};
