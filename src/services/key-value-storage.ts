import { createMMKV } from 'react-native-mmkv';

/** Synchronous storage. `set` throws when the write fails. */
export type KeyValueStorage = {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
};

export function createMmkvStorage(): KeyValueStorage {
  // The default strategy discards all data after a checksum error.
  return createMMKV({ id: 'ichinomichi', recoveryStrategy: 'recover-on-error' });
}
