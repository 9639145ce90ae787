import path from 'node:path';
import type { InlineConfig } from 'vite';
import { ANIMATION_LIBRARY_FILES, APP_FILES, createWorkletsPlugin } from './workletsPlugin';

// Libraries ship their browser implementations as `.web.js` files.
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Discovery is off, because Vite reloads the page when it finds a new package. A package that is
// missing here is served unbundled, which works only for ES modules.
const BUNDLED_PACKAGES = [
  '@gorhom/bottom-sheet',
  '@react-native-vector-icons/material-design-icons/static',
  '@react-navigation/bottom-tabs',
  '@react-navigation/elements',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@tanstack/query-async-storage-persister',
  '@tanstack/react-query',
  '@tanstack/react-query-persist-client',
  '@wayside/mobile > @hookform/resolvers/valibot',
  'date-fns',
  'leaflet',
  'react',
  'react-dom',
  'react-dom/client',
  'react-hook-form',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-sortables',
  'react-native-svg',
  'react-native-web',
  'react-native-worklets',
  'react-native-zoom-toolkit',
  'topojson-client',
  'valibot',
  'zustand',
  'zustand/middleware',
  'zustand/react/shallow',
  'zustand/vanilla',
];

export async function createViteConfig(): Promise<InlineConfig> {
  const { default: createReactPlugin } = await import('@vitejs/plugin-react');

  return {
    configFile: false,
    root: path.join(__dirname, '../preview'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createReactPlugin(), createWorkletsPlugin(APP_FILES)],
    define: { global: 'globalThis', __DEV__: 'true', 'process.env.EXPO_OS': '"web"' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      include: BUNDLED_PACKAGES,
      noDiscovery: true,
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        shimMissingExports: true,
        plugins: [createWorkletsPlugin(ANIMATION_LIBRARY_FILES)],
      },
    },
  };
}
