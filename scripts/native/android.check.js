import path from 'node:path';

import { getPermissions, readAndroidProject } from './androidProject';
import { createTemporaryDirectory, generateNativeProject } from './expoProjects';

const APPS = ['phone', 'wear'];
const outputDirectory = createTemporaryDirectory();
const projects = {};

beforeAll(async () => {
  for (const app of APPS) {
    const options = { app, platform: 'android', outputDirectory: path.join(outputDirectory, app) };
    projects[app] = await readAndroidProject(generateNativeProject(options));
  }
}, 600_000);

function getGradleValue(app, key) {
  return projects[app].readText('app/build.gradle').match(`${key} ['"]?([\\w.]+)`)[1];
}

describe.each(APPS)('%s project', (app) => {
  test('has the application id app.callstamp', () => {
    expect(getGradleValue(app, 'applicationId')).toBe('app.callstamp');
  });

  test('does not mirror its layout for a right-to-left system language', () => {
    expect(projects[app].applicationAttributes['android:supportsRtl']).toBe('false');
  });

  test('disables backup', () => {
    expect(projects[app].applicationAttributes['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async (section) => {
    const { applicationAttributes, readXml } = projects[app];
    const resourceName = applicationAttributes['android:dataExtractionRules'].slice('@'.length);

    const rules = (await readXml(`main/res/${resourceName}.xml`))['data-extraction-rules'];

    const expectedRules = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules[section]).toEqual([{ exclude: expect.arrayContaining(expectedRules) }]);
  });

  test('removes network and overlay permissions from release builds', async () => {
    const { manifest } = await projects[app].readXml('release/AndroidManifest.xml');

    expect(getPermissions(manifest).removed).toEqual(['INTERNET', 'SYSTEM_ALERT_WINDOW']);
  });

  test('keeps the network permission that debug builds need for Metro', () => {
    expect(getPermissions(projects[app].manifest).requested).toContain('INTERNET');
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('blocks %s', (permission) => {
    expect(getPermissions(projects[app].manifest).removed).toContain(permission);
  });

  test.each(['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM', 'VIBRATE'])('requests %s', (permission) => {
    expect(getPermissions(projects[app].manifest).requested).toContain(permission);
  });

  test.each(['RECORD_AUDIO', 'FOREGROUND_SERVICE'])('does not request %s', (permission) => {
    expect(getPermissions(projects[app].manifest).requested).not.toContain(permission);
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('sets %s to false', (name) => {
    expect(projects[app].metadata[name]).toBe('false');
  });

  test('raises the AsyncStorage limit to 512 MB', () => {
    expect(projects[app].readText('gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=512$/m,
    );
  });

  test.each([
    'raw/cycle_end.wav',
    'raw/silence.wav',
    'drawable-xhdpi/notification_icon.png',
    'mipmap-xhdpi/ic_launcher_foreground.webp',
    'mipmap-xhdpi/ic_launcher_monochrome.webp',
  ])('contains the resource %s', (resourcePath) => {
    expect(projects[app].resourcePaths).toContain(path.normalize(resourcePath));
  });
});

describe('phone project', () => {
  test('does not require watch hardware', () => {
    expect(projects.phone.manifest['uses-feature']).toBeUndefined();
  });

  test('has a dark splash screen in dark mode', () => {
    expect(projects.phone.readText('app/src/main/res/values-night/colors.xml')).toContain(
      '<color name="splashscreen_background">#121212</color>',
    );
  });
});

describe('wear project', () => {
  test('requires watch hardware', () => {
    expect(projects.wear.manifest['uses-feature']).toEqual([
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ]);
  });

  test('declares that it needs the phone app', () => {
    expect(projects.wear.metadata['com.google.android.wearable.standalone']).toBe('false');
  });

  test('requires Wear OS 3', () => {
    expect(projects.wear.readText('gradle.properties')).toMatch(/^android\.minSdkVersion=30$/m);
  });

  test('handles swipe to dismiss in the app instead of the window', () => {
    expect(projects.wear.readText('app/src/main/res/values/styles.xml')).toContain(
      '<item name="android:windowSwipeToDismiss">false</item>',
    );
  });

  test.each(['activityBackground', 'splashscreen_background'])('has a black %s', (colorName) => {
    expect(projects.wear.readText('app/src/main/res/values/colors.xml')).toContain(
      `<color name="${colorName}">#000000</color>`,
    );
  });

  test('has the versionName of the phone project', () => {
    expect(getGradleValue('wear', 'versionName')).toBe(getGradleValue('phone', 'versionName'));
  });

  test('has a different versionCode than the phone project', () => {
    expect(getGradleValue('wear', 'versionCode')).not.toBe(getGradleValue('phone', 'versionCode'));
  });
});
