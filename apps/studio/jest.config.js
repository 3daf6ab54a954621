/** Runs the app's own source as each platform resolves it. Only the native modules are stand-ins. */
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    moduleNameMapper: preset.moduleNameMapper,
    testMatch: ['**/*.native-test.ts?(x)'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    // As Metro does, transform every package: many are published only as ES modules.
    transformIgnorePatterns: [...neverTransformed, '/node_modules/(@babel|canvaskit-wasm|jest-[^e]|@jest/)'],
    setupFiles: [
      '<rootDir>/tests/support/load-canvaskit.js',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-modules.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: '100%' };
