import type { KeyValueStorage } from '../../../mobile/src/adapters';

export const KEY_VALUE_STORAGE_PREFIX = 'storage:';
export const SECURE_STORAGE_PREFIX = 'secure:';

/** Turns an exception, such as an exceeded quota, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function createKeyValueStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: (key) => runAsync(() => localStorage.getItem(keyPrefix + key)),
    setItem: (key, value) => runAsync(() => localStorage.setItem(keyPrefix + key, value)),
    removeItem: (key) => runAsync(() => localStorage.removeItem(keyPrefix + key)),
  };
}
