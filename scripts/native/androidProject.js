import fs from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';

/** Reads the files that the checks assert on from the Android project generated in `directory`. */
export async function readAndroidProject(directory) {
  const readText = (filePath) => fs.readFileSync(path.join(directory, filePath), 'utf8');
  const readXml = (sourcePath) => XML.parseXMLAsync(readText(`app/src/${sourcePath}`));
  const { manifest } = await readXml('main/AndroidManifest.xml');
  const [application] = manifest.application;

  return {
    readText,
    readXml,
    manifest,
    applicationAttributes: application.$,
    metadata: Object.fromEntries(
      application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
    resourcePaths: fs.readdirSync(path.join(directory, 'app/src/main/res'), { recursive: true }),
  };
}

/** Returns the sorted short names of the permissions that `manifest` requests and removes. */
export function getPermissions(manifest) {
  const getNames = (mergeRule) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return { requested: getNames(undefined), removed: getNames('remove') };
}
