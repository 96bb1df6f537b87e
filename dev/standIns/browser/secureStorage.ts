import type { KeyValueStorage } from '@/device/storage';

const KEY_PREFIX = 'simulatedPhone.keychain.';

/** Plain localStorage: a browser has no keychain. */
export const browserSecureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
