const ESM_PACKAGES = ['@rapideditor/country-coder', 'flatbush', 'geokdbush', 'kdbush', 'tinyqueue'];

module.exports = {
  displayName: 'server',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: { '\\.(m?js|ts)$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  globalSetup: '<rootDir>/__tests__/support/globalSetup.ts',
  globalTeardown: '<rootDir>/__tests__/support/globalTeardown.ts',
};
