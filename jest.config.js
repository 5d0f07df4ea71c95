// A zone with daylight saving, so that tests exercise offset changes.
process.env.TZ = 'Europe/Berlin';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };

// These packages publish untranspiled or ES module code.
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gluestack',
  '@legendapp',
  '@gorhom',
  '@shopify',
  'three',
  'd3-',
  'internmap',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/__tests__/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreenTests.ts'],
    // The preset transforms only .js and .ts files, and d3 ships .mjs.
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,plugins,scripts}/**/__tests__/**/*.test.ts'],
      setupFiles: ['<rootDir>/dev/testing/seedProperties.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
