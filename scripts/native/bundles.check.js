import fs from 'node:fs';
import path from 'node:path';

import {
  createTemporaryDirectory,
  exportBundle,
  REPOSITORY_ROOT,
  resolveNativeModules,
} from './expoProjects';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const PACKAGE_NAME_PATTERN = /node_modules\/((?:@[^/]+\/)?[^/]+)/;

// react-native-sortables loads this package only if its native module is present.
const OPTIONAL_PACKAGE_NAME = 'react-native-haptic-feedback';

function needsLinking(packageName, platform) {
  if (packageName === OPTIONAL_PACKAGE_NAME) return false;
  return fs.existsSync(path.join(REPOSITORY_ROOT, 'node_modules', packageName, platform));
}

describe.each([
  { app: 'phone', platform: 'ios' },
  { app: 'phone', platform: 'android' },
  { app: 'wear', platform: 'android' },
])('$app bundle for $platform', ({ app, platform }) => {
  const outputDirectory = createTemporaryDirectory();
  let bundle;
  let projectSourcePaths;

  beforeAll(() => {
    bundle = exportBundle({ app, platform, outputDirectory });
    projectSourcePaths = bundle.sourcePaths.filter((source) => !PACKAGE_NAME_PATTERN.test(source));
    const sizeMb = (bundle.bytecode.length / 1e6).toFixed(2);
    process.stdout.write(`${app} bundle for ${platform}: ${sizeMb} MB\n`);
  });

  test('is Hermes bytecode', () => {
    expect(bundle.bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test.each(['storage', 'notifications', 'watchLink'])('contains the %s adapter', (serviceName) => {
    expect(projectSourcePaths).toContainEqual(
      expect.stringContaining(`src/services/${serviceName}.js`),
    );
  });

  test('contains no file from dev/ or __tests__/', () => {
    expect(projectSourcePaths.filter((source) => /\b(dev|__tests__)\//.test(source))).toEqual([]);
  });

  test('contains Ionicons as its only font', () => {
    expect(bundle.assetNames.filter((name) => /\.[ot]tf$/.test(name))).toEqual(['Ionicons.ttf']);
  });

  test('imports only native libraries that the app links', () => {
    const importedNames = new Set(
      bundle.sourcePaths.flatMap((source) => source.match(PACKAGE_NAME_PATTERN)?.[1] ?? []),
    );
    const linkedNames = resolveNativeModules({ app, platform }).packageNames;

    const unlinkedNames = [...importedNames].filter(
      (name) => needsLinking(name, platform) && !linkedNames.includes(name),
    );

    expect(unlinkedNames).toEqual([]);
  });
});
