const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@d11',
  '@sayem314',
  '@shopify/flash-list',
  '@exodus/bytes',
  'nativewind',
  'react-freeze',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/setup/compileStyles.js',
  projects: [
    {
      ...sharedConfig,
      displayName: 'domain',
      testMatch: ['<rootDir>/src/domain/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/domain/', '<rootDir>/test/real-data/'],
      resolver: '<rootDir>/test/setup/resolver.js',
      moduleNameMapper: {'\\.(css|ttf)$': '<rootDir>/test/setup/emptyModule.js'},
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setupTests.js'],
    },
  ],
};
