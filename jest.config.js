// Date tests depend on the GMT/BST transitions.
process.env.TZ = 'Europe/London';

const sharedProjectConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
};

module.exports = {
  // The first render in a worker includes the Babel transform of React Native when the cache is cold.
  testTimeout: 180_000,
  projects: [
    { ...sharedProjectConfig, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    // Tests that render (.tsx) run on both platforms; logic tests (.ts) run once.
    { ...sharedProjectConfig, preset: 'jest-expo/android', testMatch: ['**/*.test.tsx'] },
  ],
};
