const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes the xml2js document `xml` to `sourcePath`, which is relative to android/app/src. */
module.exports = function withAndroidXmlFile(config, { sourcePath, xml }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', sourcePath);
      await XML.writeXMLAsync({ path: filePath, xml });
      return modConfig;
    },
  ]);
};
