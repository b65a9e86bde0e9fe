/** Packages that ship source or ES modules, which Jest has to transform. */
const TRANSFORMED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`, '/@react-native/babel-preset/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.tsx'],
});

module.exports = { projects: [project('android'), project('ios')], testTimeout: 300_000 };
