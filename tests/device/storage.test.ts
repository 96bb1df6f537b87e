import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createExpoStorage, expoSecureStorage } from '@/device/storage';

import { keychainState } from './nativeMocks/secureStore';

jest.mock('expo-secure-store', () => jest.requireActual('./nativeMocks/secureStore'));

async function createStorageAfterFailedRead() {
  const storage = createExpoStorage();
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Read failed'));
  await expect(storage.getItem('ops')).rejects.toThrow('Read failed');
  return storage;
}

beforeEach(() => AsyncStorage.clear());

test('a secure item is readable while the phone is locked', async () => {
  await expoSecureStorage.setItem('curbline.session', 'token');

  keychainState.isLocked = true;

  expect(await expoSecureStorage.getItem('curbline.session')).toBe('token');
});

test('an absent key reads as null', async () => {
  expect(await createExpoStorage().getItem('ops')).toBeNull();
});

test('only iOS distrusts an absent key after a failed read', async () => {
  const storage = await createStorageAfterFailedRead();

  const result = await storage.getItem('ops').catch((error) => error.message);

  expect(result).toBe(
    Platform.select({ ios: 'Key ops is reported as absent after a failed read', android: null }),
  );
});

test('a value that becomes readable after a failed read is returned', async () => {
  await AsyncStorage.setItem('ops', 'ciphertext');
  const storage = await createStorageAfterFailedRead();

  expect(await storage.getItem('ops')).toBe('ciphertext');
});

test('a key that is removed after a failed read is absent', async () => {
  const storage = await createStorageAfterFailedRead();

  await storage.removeItem('ops');

  expect(await storage.getItem('ops')).toBeNull();
});
