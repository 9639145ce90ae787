import { type TurboModule, TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

// Babel inlines the value into a release bundle, after metro.config.js has validated it.
declare const process: { env: { EXPO_PUBLIC_API_URL: string } };

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/** A debug build uses the API on the host from which Metro served its bundle. */
export function getApiBaseUrl(): string {
  if (__DEV__) {
    const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
    const { hostname } = new URL(sourceCode.getConstants().scriptURL);
    return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
  }
  return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
}
