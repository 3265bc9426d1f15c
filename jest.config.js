const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Only the smoke test in `test/phone` runs under Jest, whose presets load React Native as each phone does. */
const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  cacheDirectory: '<rootDir>/.cache/jest',
  modulePathIgnorePatterns: ['/\\.cache/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(exifreader|'),
  ),
  transform: {
    ...transform,
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 180_000 };
