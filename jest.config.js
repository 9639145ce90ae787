const mobileConfig = require('./mobile/jest.config');

// Test processes inherit this zone. It is not UTC, so that tests distinguish local time from UTC.
process.env.TZ = 'America/New_York';

module.exports = {
  projects: ['<rootDir>/core', '<rootDir>/server', ...mobileConfig.projects],
  testTimeout: 60_000,
};
