module.exports = {
  displayName: 'core',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
};
