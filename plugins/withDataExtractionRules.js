const { withPlugins } = require('expo/config-plugins');
const withAndroidXmlFile = require('./withAndroidXmlFile');
const withApplicationAttributes = require('./withApplicationAttributes');

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const EXCLUDE_ALL_DOMAINS = {
  exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
};

const RULES_FILE = {
  sourcePath: 'main/res/xml/data_extraction_rules.xml',
  xml: {
    'data-extraction-rules': {
      'cloud-backup': EXCLUDE_ALL_DOMAINS,
      'device-transfer': EXCLUDE_ALL_DOMAINS,
    },
  },
};

/**
 * Excludes all app data from cloud backup and device-to-device transfer. From Android 12,
 * allowBackup="false" disables only the first of the two.
 */
module.exports = function withDataExtractionRules(config) {
  return withPlugins(config, [
    [withAndroidXmlFile, RULES_FILE],
    [withApplicationAttributes, { 'android:dataExtractionRules': '@xml/data_extraction_rules' }],
  ]);
};
