import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItem, setItemAsync } from 'expo-secure-store';

/** The Keychain or the Keystore. `getString` throws, and the others reject, when it is unavailable. */
export type SecureStorage = {
  getString(key: string): string | undefined;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

// Keeps the values out of device backups, so a session token never moves to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  getString: (key) => getItem(key, OPTIONS) ?? undefined,
  set: (key, value) => setItemAsync(key, value, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
