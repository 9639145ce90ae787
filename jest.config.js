const mobileConfig = require('./mobile/jest.config');

module.exports = {
  projects: ['<rootDir>/core', '<rootDir>/server', ...mobileConfig.projects],
  testTimeout: 60_000,
};
