module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/app', '<rootDir>/test'],
      testMatch: ['**/*.test.ts?(x)'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/$1' },
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      resolver: 'react-native-worklets/jest/resolver.js',
      // The d3 packages are published as ES modules only.
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(d3-|'),
      ),
    };
  }),
};
