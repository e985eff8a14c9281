const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@gorhom',
  '@sentry/react-native',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [scriptPattern, [transformer, babelOptions]] = Object.entries(preset.transform).find(
    ([, transform]) => transform[0] === 'babel-jest',
  );
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      ...preset.transform,
      // Jest runs CommonJS, so the import() of a lazy screen has to become require().
      [scriptPattern]: [transformer, { ...babelOptions, plugins: ['dynamic-import-node'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/mocks/stylesheet.ts',
      ...preset.moduleNameMapper,
      '^axios$': require.resolve('axios'),
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/src/testing/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
