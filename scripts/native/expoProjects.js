import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Expo project roots, relative to REPOSITORY_ROOT. */
const PROJECT_PATHS = { phone: '.', wear: 'wear' };

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
  'wear/app.config.js',
  'wear/package.json',
  'wear/modules',
];

function runCli(scriptPath, args, workingDirectory) {
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    // Jest sets NODE_ENV to 'test', which changes the output of Babel.
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Returns the path of an empty directory that is removed after the enclosing test suite. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'callstamp-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/**
 * Runs prebuild on a copy of its inputs in outputDirectory, so that existing ios/ and android/
 * directories are not replaced. Returns the path of the generated native project.
 */
export function generateNativeProject({ app, platform, outputDirectory }) {
  for (const input of PREBUILD_INPUTS) {
    const sourcePath = path.join(REPOSITORY_ROOT, input);
    fs.cpSync(sourcePath, path.join(outputDirectory, input), { recursive: true });
  }
  const dependenciesPath = path.join(REPOSITORY_ROOT, 'node_modules');
  fs.symlinkSync(dependenciesPath, path.join(outputDirectory, 'node_modules'), 'junction');

  const projectRoot = path.join(outputDirectory, PROJECT_PATHS[app]);
  runCli('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform], projectRoot);
  return path.join(projectRoot, platform);
}

/** Exports the production bundle. Returns its bytecode, source file paths and asset file names. */
export function exportBundle({ app, platform, outputDirectory }) {
  runCli(
    'expo/bin/cli',
    [
      'export',
      '--platform',
      platform,
      '--output-dir',
      outputDirectory,
      '--source-maps',
      '--dump-assetmap',
    ],
    path.join(REPOSITORY_ROOT, PROJECT_PATHS[app]),
  );

  const readOutput = (filePath) => fs.readFileSync(path.join(outputDirectory, filePath));
  const bundlePath = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
  const assets = Object.values(JSON.parse(readOutput('assetmap.json')));
  return {
    bytecode: readOutput(bundlePath),
    sourcePaths: JSON.parse(readOutput(`${bundlePath}.map`)).sources,
    assetNames: assets.map(({ name, type }) => `${name}.${type}`),
  };
}

/** Returns the Expo modules that autolinking resolves, and the names of all linked packages. */
export function resolveNativeModules({ app, platform }) {
  const runAutolinking = (command) =>
    JSON.parse(
      runCli(
        'expo/bin/autolinking',
        [command, '--platform', platform, '--json'],
        path.join(REPOSITORY_ROOT, PROJECT_PATHS[app]),
      ),
    );

  const expoModules = runAutolinking('resolve').modules;
  const reactNativeLibraries = runAutolinking('react-native-config').dependencies;
  return {
    expoModules,
    packageNames: [
      ...expoModules.map(({ packageName }) => packageName),
      ...Object.keys(reactNativeLibraries),
    ],
  };
}
