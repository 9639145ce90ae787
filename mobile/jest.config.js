const reactNativePreset = require('@react-native/jest-preset');

// Prefixes of the packages that are published as ES modules, Flow or TypeScript.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  'expo',
  '@expo',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    transform: {
      '^.+\\.(js|ts|tsx)$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/setupLibraries.ts',
      '<rootDir>/__tests__/support/setupDevice.ts',
    ],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')] };
