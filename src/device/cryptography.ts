import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** AES-GCM. Keys and ciphertexts are base64 strings. */
export interface Cryptography {
  createUuid(): string;
  generateKey(): Promise<string>;
  encryptText(plaintext: string, key: string): Promise<string>;
  /** Rejects when `key` is wrong or `ciphertext` is corrupt. */
  decryptText(ciphertext: string, key: string): Promise<string>;
}

function importKey(key: string): Promise<AESEncryptionKey> {
  return AESEncryptionKey.import(key, 'base64');
}

export const expoCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },
  async encryptText(plaintext, key) {
    const plaintextBytes = new TextEncoder().encode(plaintext);
    const sealedData = await aesEncryptAsync(plaintextBytes, await importKey(key));
    return sealedData.combined('base64');
  },
  async decryptText(ciphertext, key) {
    // On Android `fromCombined` takes only bytes, although its type allows a base64 string.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    const outputBuffer = await aesDecryptAsync(sealedData, await importKey(key));
    // Android returns a buffer of `Cipher.getOutputSize` bytes, which is only an upper bound.
    const plaintextSize = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(outputBuffer.subarray(0, plaintextSize));
  },
};
