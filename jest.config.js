const matchTests = (directories) => directories.map((path) => `<rootDir>/${path}/**/*.test.js`);

const PURE_DIRECTORIES = [
  'src/{constants,domain,i18n,storage,store,sync}',
  '{assets,benchmarks,dev,plugins,scripts}',
];
const APP_DIRECTORIES = ['src/{components,hooks,navigation,screens,services}', '__tests__'];

function createPlatformProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: matchTests(directories),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    { displayName: 'unit', testEnvironment: 'node', testMatch: matchTests(PURE_DIRECTORIES) },
    createPlatformProject('ios', APP_DIRECTORIES),
    createPlatformProject('android', [...APP_DIRECTORIES, 'wear']),
  ],
};
