import fs from 'node:fs';
import path from 'node:path';

import { resolveNativeModules } from './expoProjects';

function findExpoModule(packageName, { app, platform }) {
  const { expoModules } = resolveNativeModules({ app, platform });
  return expoModules.find((expoModule) => expoModule.packageName === packageName);
}

test.each([
  ['phone', 'watch-link', 'WatchLink'],
  ['wear', 'watch-link', 'WatchLink'],
  ['wear', 'wear-system', 'WearSystem'],
])('the Android %s app links the Kotlin class of %s that defines %s', (app, packageName, name) => {
  const [{ sourceDir, modules }] = findExpoModule(packageName, {
    app,
    platform: 'android',
  }).projects;

  const classPath = path.join(sourceDir, 'src/main/java', ...modules[0].classifier.split('.'));

  expect(fs.readFileSync(`${classPath}.kt`, 'utf8')).toContain(`Name("${name}")`);
});

test('the iOS app links watch-link with its app delegate subscriber', () => {
  expect(findExpoModule('watch-link', { app: 'phone', platform: 'ios' })).toMatchObject({
    pods: [{ podName: 'WatchLink' }],
    modules: [{ class: 'WatchLinkModule' }],
    appDelegateSubscribers: ['WatchLinkAppDelegateSubscriber'],
  });
});

test('the Android phone app does not link wear-system', () => {
  expect(findExpoModule('wear-system', { app: 'phone', platform: 'android' })).toBeUndefined();
});
