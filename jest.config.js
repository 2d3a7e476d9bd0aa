const { availableParallelism } = require('node:os');

/** Packages that ship untranspiled or only as ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@bjorn3',
  'any-ascii',
  'franc',
  'trigram-utils',
  'n-gram',
  'collapse-white-space',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev,test,modules}/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/test/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
});

module.exports = {
  // The first render in a test file loads React Native's components lazily, which is slow on a cold cache.
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      // The engines run in a WebView, so neither phone preset applies.
      displayName: 'engines',
      testMatch: ['<rootDir>/engines/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    },
  ],
};
