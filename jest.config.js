const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const nodePreset = require('jest-expo/node/jest-preset');

/** Name prefixes of the packages that ship only ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@legendapp',
  'lucide-react-native',
  'arktype',
  'fast-check',
  'pure-rand',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';
const CROSS_PLATFORM_TESTS = '<rootDir>/test/(acceptance|phone)/**/*.test.tsx';
const ANDROID_TESTS = '<rootDir>/test/android/**/*.test.tsx';

function createProject(displayName, preset, testMatch) {
  return {
    displayName,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/preview'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function createPhoneProject(displayName, preset, testMatch) {
  const { watchPlugins, passWithNoTests, ...projectOptions } = preset;
  return {
    ...projectOptions,
    ...createProject(displayName, preset, testMatch),
    resolver: 'react-native-reanimated/jest/resolver',
    // The tab navigator sets state from a timer. A fake one fires only while a step waits, inside act().
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also loads the app, which takes long with an empty transform cache.
  testTimeout: 60_000,
  // The default, one fewer than the cores, would run the files one by one on two cores.
  maxWorkers: 2,
  projects: [
    createProject('node', nodePreset, ['<rootDir>/**/*.test.ts']),
    createPhoneProject('ios', iosPreset, ['<rootDir>/**/*.test.tsx', '!**/test/android/**']),
    createPhoneProject('android', androidPreset, [CROSS_PLATFORM_TESTS, ANDROID_TESTS]),
  ],
};
