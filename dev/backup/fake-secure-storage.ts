import type { SecureStorage } from '@/services/backup/secure-storage';
import type { KeyValueStorage } from '@/services/key-value-storage';

/** Keeps the values unencrypted in `storage`, and rejects when that throws. */
export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getString: (key) => storage.getString(key),
    set: (key, value) => new Promise((resolve) => resolve(storage.set(key, value))),
    remove: (key) => new Promise((resolve) => resolve(storage.remove(key))),
  };
}
