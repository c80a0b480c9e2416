const withGradleValues = require('./withGradleValues');

/** Raises AsyncStorage's database limit on Android. The default of 6 MB holds about 250 calls. */
module.exports = function withStorageCapacity(config) {
  return withGradleValues(config, { AsyncStorage_db_size_in_MB: '512' });
};
