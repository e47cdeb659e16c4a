// Results must not depend on the host's time zone; the app always passes one explicitly.
process.env.TZ = 'Pacific/Auckland';

const UNTRANSPILED_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@shopify/flash-list',
  'd3-',
  'fast-check',
  'internmap',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/mobile', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/services/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/mobile/src/testing/setupNativeModules.ts'],
  };
}

module.exports = {
  // With an empty cache, a worker's first screen test also transpiles the whole app.
  testTimeout: 300_000,
  // A worker's heap grows by about 70 MB per screen test file, and a large heap takes longer to release.
  workerIdleMemoryLimit: '1GB',
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/services/**'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
