// Name prefixes of the packages that ship untranspiled source or only ES modules.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@formatjs',
  'd3-dsv',
  'fast-check',
  'pure-rand',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`],
};

const createUiProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setUpNativeModules.ts'],
});

module.exports = {
  // The first render in a test file loads React Native, which is slow without a transform cache.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(mjs|js|ts)$': 'babel-jest' },
    },
    { ...createUiProject('ios'), testPathIgnorePatterns: ['/node_modules/', '\\.android\\.test\\.tsx$'] },
    createUiProject('android'),
  ],
};
