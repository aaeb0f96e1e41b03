function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    transform: { '\\.m?js$': 'babel-jest' },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: ['domain', 'rules', 'functions', 'sync', 'release', 'dev'].map(createNodeProject),
};
