import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, generateNativeProject } from './expoProjects';

const outputDirectory = createTemporaryDirectory();
let iosDirectory;
let xcodeProject;

beforeAll(() => {
  iosDirectory = generateNativeProject({ app: 'phone', platform: 'ios', outputDirectory });
  xcodeProject = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
});

function readPlist(fileName) {
  return plist.parse(fs.readFileSync(path.join(iosDirectory, 'Callstamp', fileName), 'utf8'));
}

function getBuildSetting(targetName, buildConfiguration, key) {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, {
    targetName,
    buildConfiguration,
  });
  return String(buildSettings[key]);
}

function getPhoneBuildPhaseFiles(phaseType, phaseName) {
  const [targetId] = IOSConfig.Target.findNativeTargetByName(xcodeProject, 'Callstamp');
  const { files } = xcodeProject.buildPhaseObject(phaseType, phaseName, targetId);
  return files.map(({ comment }) => comment.replace(` in ${phaseName}`, ''));
}

describe('phone target', () => {
  test('has the bundle identifier app.callstamp', () => {
    expect(getBuildSetting('Callstamp', 'Release', 'PRODUCT_BUNDLE_IDENTIFIER')).toMatch(
      /^"?app\.callstamp"?$/,
    );
  });

  test('is entitled to time-sensitive notifications, and not to push or iCloud', () => {
    expect(readPlist('Callstamp.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('adopts the scene life cycle, which the iOS 27 SDK requires at launch', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('declares no background mode', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toBeUndefined();
  });

  test('excludes AsyncStorage from backups', () => {
    expect(readPlist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('states that it does not use the microphone', () => {
    expect(readPlist('Info.plist').NSMicrophoneUsageDescription).toMatch(/never uses/);
  });

  test('disables over-the-air updates', () => {
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test.each(['cycle_end.wav', 'silence.wav'])('contains the notification sound %s', (fileName) => {
    expect(getPhoneBuildPhaseFiles('PBXResourcesBuildPhase', 'Resources')).toContain(fileName);
  });

  test('embeds the watch app', () => {
    expect(getPhoneBuildPhaseFiles('PBXCopyFilesBuildPhase', 'Embed Watch Content')).toEqual([
      'CallstampWatch.app',
    ]);
  });
});

describe.each(['Debug', 'Release'])('watch target in %s', (buildConfiguration) => {
  const getWatchSetting = (key) => getBuildSetting('CallstampWatch', buildConfiguration, key);

  test.each([
    ['SDKROOT', 'watchos'],
    ['WATCHOS_DEPLOYMENT_TARGET', '10.0'],
    ['INFOPLIST_KEY_CFBundleDisplayName', 'Callstamp'],
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.callstamp.watchkitapp'],
    ['INFOPLIST_KEY_WKCompanionAppBundleIdentifier', 'app.callstamp'],
    ['ASSETCATALOG_COMPILER_APPICON_NAME', 'AppIcon'],
  ])('sets %s to %s', (key, expectedValue) => {
    expect(getWatchSetting(key)).toBe(expectedValue);
  });

  test.each([
    ['MARKETING_VERSION', 'CFBundleShortVersionString'],
    ['CURRENT_PROJECT_VERSION', 'CFBundleVersion'],
  ])("sets %s to the phone app's %s", (key, infoPlistKey) => {
    expect(getWatchSetting(key)).toBe(readPlist('Info.plist')[infoPlistKey]);
  });
});

test('the watch target has a generated icon', () => {
  const iconDirectory = path.join(
    outputDirectory,
    'targets/watch/Assets.xcassets/AppIcon.appiconset',
  );

  expect(fs.readdirSync(iconDirectory)).toContainEqual(expect.stringMatching(/\.png$/));
});
