import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/device/cryptography';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the IV, the ciphertext and the tag, in expo-crypto's combined layout. */
export function encryptBytes(plaintext: Uint8Array, key: Uint8Array): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptBytes(combined: Uint8Array, key: Uint8Array): Buffer {
  const decipher = createDecipheriv(ALGORITHM, key, combined.subarray(0, IV_BYTES));
  decipher.setAuthTag(combined.subarray(-TAG_BYTES));
  const ciphertext = combined.subarray(IV_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

export function createFakeCryptography(): Cryptography {
  return {
    createUuid: () => randomUUID(),
    generateKey: async () => randomBytes(KEY_BYTES).toString('base64'),
    encryptText: async (plaintext, key) =>
      encryptBytes(Buffer.from(plaintext), Buffer.from(key, 'base64')).toString('base64'),
    decryptText: async (ciphertext, key) =>
      decryptBytes(Buffer.from(ciphertext, 'base64'), Buffer.from(key, 'base64')).toString(),
  };
}
