function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    transform: { '\\.m?js$': 'babel-jest' },
    // Firestore's React Native build is published as ES modules.
    transformIgnorePatterns: ['/node_modules/(?!.*\\.rn\\.js$)'],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    testEnvironment: '<rootDir>/test/domain/support/timeZoneEnvironment.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: '<rootDir>/test/app/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/support/setup.js'],
  };
}

// Expo's fetch needs its native module. This keeps Node's fetch, which reaches the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  // Leaves the fourth core to the emulators, which all workers share.
  maxWorkers: 3,
  // With an empty cache, the first launch of the app compiles React Native.
  testTimeout: 240_000,
  projects: [
    ...['domain', 'rules', 'functions', 'sync', 'release', 'dev'].map(createNodeProject),
    // The flows are the same on both platforms, so only one preset runs them.
    { ...createPhoneProject('ios'), testPathIgnorePatterns: ['<rootDir>/test/app/quick/flows/'] },
    createPhoneProject('android'),
    createNodeProject('triggers'),
  ],
};
