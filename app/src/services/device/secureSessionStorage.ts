import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore accepts only `[A-Za-z0-9._-]` in keys, and Firebase uses `:`, `[` and `]`. */
function escapeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export const secureSessionStorage: ReactNativeAsyncStorage = {
  getItem: (key) => SecureStore.getItemAsync(escapeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(escapeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(escapeKey(key), OPTIONS),
};
