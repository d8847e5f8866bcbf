const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = Object.values(preset.transform).find(Array.isArray);
  // Metro handles import() and .mjs files itself, so the preset leaves them alone.
  const transformer = [babel, { ...options, plugins: [require.resolve('@babel/plugin-transform-dynamic-import')] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/stand-ins.js'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('(?!(', '(?!(@shopify|lucide-react-native|i18next|p-queue|p-timeout|'),
    ],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
