const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@lodev09',
  '@shopify/flash-list',
  'lodash-es',
  'sonner-native',
  'lucide-react-native',
  '@tamagui',
].join('|');

// These suites do not depend on the platform, so they run once, in Node.
const PLATFORM_INDEPENDENT_DIRECTORIES = ['lib', 'store', 'data', 'contract', 'config'].map(
  (directory) => `<rootDir>/test/${directory}/`,
);

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev', '<rootDir>/assets'],
    transform: { '\\.mjs$': require('jest-expo/ios/jest-preset').transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000, // With a cold cache, the first route test transforms every screen.
  projects: [
    {
      ...createProject('node'),
      displayName: 'node',
      testMatch: PLATFORM_INDEPENDENT_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    ...['ios', 'android'].map((platform) => ({
      ...createProject(platform),
      displayName: platform,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/setup.ts'],
      testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
      testPathIgnorePatterns: PLATFORM_INDEPENDENT_DIRECTORIES,
    })),
  ],
};
