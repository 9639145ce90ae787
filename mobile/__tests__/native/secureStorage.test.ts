import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../../src/adapters/native/secureStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => {
    mockKeychain.set(key, { value, ...options });
  },
  deleteItemAsync: async (key) => {
    mockKeychain.delete(key);
  },
}));

beforeEach(() => mockKeychain.clear());

test('returns a stored value', async () => {
  await secureStorage.setItem('session', 'token');

  expect(await secureStorage.getItem('session')).toBe('token');
});

test('returns null for a removed value', async () => {
  await secureStorage.setItem('session', 'token');

  await secureStorage.removeItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('restricts a value to this device', async () => {
  await secureStorage.setItem('session', 'token');

  expect(mockKeychain.get('session').keychainAccessible).toBe(
    SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
});
