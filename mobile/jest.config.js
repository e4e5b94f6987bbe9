const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'd3-',
  'internmap',
  'mediabunny',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Every route test loads the whole app, so a worker's heap grows by about 150 MB per file.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  // The first test of a file also loads and transforms the routes.
  testTimeout: 180_000,
};
