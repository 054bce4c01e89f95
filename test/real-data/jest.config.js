const [domainProject] = require('../../jest.config').projects;

module.exports = {
  ...domainProject,
  displayName: 'real-data',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/real-data/**/*.test.ts'],
  testTimeout: 60_000,
};
