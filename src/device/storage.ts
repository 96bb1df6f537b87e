import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

// Background tasks run while the phone is locked, when the default class is unreadable. An update
// keeps an item's class, so every write must pass this one.
const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** `getItem` resolves to null only when the key is absent; a failed read rejects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function createExpoStorage(): KeyValueStorage {
  // After a failed read, iOS reports the key as absent until the app restarts. A retry would then
  // take an unreadable queue for an empty one and overwrite it.
  const unreadableKeys = new Set<string>();
  return {
    async getItem(key) {
      const value = await AsyncStorage.getItem(key).catch((error: unknown) => {
        if (Platform.OS === 'ios') unreadableKeys.add(key);
        throw error;
      });
      if (value === null && unreadableKeys.has(key)) {
        throw new Error(`Key ${key} is reported as absent after a failed read`);
      }
      return value;
    },
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    async removeItem(key) {
      await AsyncStorage.removeItem(key);
      unreadableKeys.delete(key);
    },
  };
}

export const expoSecureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};
