import { NativeModules } from 'react-native';
import { getApiBaseUrl } from '../../src/adapters/native/apiBaseUrl';

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_API_URL;
});

test.each(['localhost', '10.0.2.2', '192.168.1.20'])(
  'uses the Metro host %s in a debug build',
  (host) => {
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
      scriptURL: `http://${host}:8081/.expo/.virtual-metro-entry.bundle?dev=true`,
    });

    expect(getApiBaseUrl()).toBe(`http://${host}:3000`);
  },
);

test('uses EXPO_PUBLIC_API_URL without its trailing slash in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  process.env.EXPO_PUBLIC_API_URL = 'https://api.wayside.example/';

  expect(getApiBaseUrl()).toBe('https://api.wayside.example');
});
