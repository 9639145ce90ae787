const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');
const { assertReleaseApiUrl } = require('./scripts/assertReleaseApiUrl');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const expoConfig = getExpoConfig(__dirname);

module.exports = mergeConfig(getDefaultConfig(__dirname), expoConfig, {
  // Babel inlines EXPO_PUBLIC_API_URL, so a cached transform is valid for one value only.
  cacheVersion: `EXPO_PUBLIC_API_URL=${apiUrl ?? ''}`,
  server: {
    // With Expo's default, the workspace root, `react-native bundle` copies images to paths that
    // differ from those that the bundle refers to.
    unstable_serverRoot: __dirname,
    // An HTTP client reduces a hoisted image's "/assets/../node_modules/" to "/node_modules/".
    rewriteRequestUrl: (url) =>
      url.replace(
        /^(?:\/assets\/\.\.)?(\/node_modules\/[^?]+\.png)\?/,
        '/assets/?unstable_path=..$1&',
      ),
  },
  serializer: {
    // Expo's fetch needs a global ReadableStream, which only Expo's own CLI adds by default.
    getPolyfills: (options) => [
      ...expoConfig.serializer.getPolyfills(options),
      require.resolve('expo/virtual/streams.js'),
    ],
  },
  transformer: {
    // Metro calls this once for each bundle, whether or not its modules are cached.
    getTransformOptions: (entryFiles, options, getDependencies) => {
      if (!options.dev) {
        assertReleaseApiUrl(apiUrl);
      }
      return expoConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
