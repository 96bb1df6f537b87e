import type { Device } from '@/device/device';
import { CorruptRecordError } from '@/lib/errors';

import { parseRecord, serializeRecord } from './recordFormat';

/** One driver's records, encrypted under that driver's key. */
export interface EncryptedStorage {
  /** Resolves to null only when the record is absent. Throws CorruptRecordError or a read error. */
  readRecord<Data>(name: string): Promise<Data | null>;
  writeRecord(name: string, data: unknown): Promise<void>;
}

function getStorageKey(driverId: string, name: string): string {
  return `curbline.driver.${driverId}.${name}`;
}

/** A failed read rejects, so only a key that is known to be absent is ever created. */
async function loadEncryptionKey(device: Device, driverId: string): Promise<string> {
  const storageKey = getStorageKey(driverId, 'encryptionKey');
  const storedKey = await device.secureStorage.getItem(storageKey);
  if (storedKey !== null) return storedKey;

  const encryptionKey = await device.cryptography.generateKey();
  await device.secureStorage.setItem(storageKey, encryptionKey);
  return encryptionKey;
}

export async function openEncryptedStorage(
  device: Device,
  driverId: string,
): Promise<EncryptedStorage> {
  const { cryptography, storage } = device;
  const encryptionKey = await loadEncryptionKey(device, driverId);
  return {
    async readRecord<Data>(name: string): Promise<Data | null> {
      const ciphertext = await storage.getItem(getStorageKey(driverId, name));
      if (ciphertext === null) return null;
      try {
        return parseRecord<Data>(await cryptography.decryptText(ciphertext, encryptionKey));
      } catch (cause) {
        throw new CorruptRecordError(`Record ${name} cannot be decoded`, { cause });
      }
    },
    async writeRecord(name: string, data: unknown): Promise<void> {
      const ciphertext = await cryptography.encryptText(serializeRecord(data), encryptionKey);
      await storage.setItem(getStorageKey(driverId, name), ciphertext);
    },
  };
}

/** Moves a record's ciphertext to a key that the app never reads or overwrites. */
export async function archiveRecord(device: Device, driverId: string, name: string): Promise<void> {
  const storageKey = getStorageKey(driverId, name);
  const ciphertext = await device.storage.getItem(storageKey);
  if (ciphertext === null) return;
  await device.storage.setItem(`${storageKey}.${device.cryptography.createUuid()}`, ciphertext);
  await device.storage.removeItem(storageKey);
}
