import { randomBytes } from 'node:crypto';

import { Platform } from 'react-native';

import { decryptBytes, encryptBytes } from '../../../dev/standIns/phone/cryptography';

export { randomUUID } from 'node:crypto';

function createKey(bytes: Buffer) {
  return { bytes, encoded: async (encoding) => bytes.toString(encoding) };
}

export const AESEncryptionKey = {
  generate: async () => createKey(randomBytes(32)),
  import: async (text, encoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (typeof bytes === 'string') throw new TypeError('fromCombined expects bytes, not a string');
    const combined = async (encoding) => Buffer.from(bytes).toString(encoding);
    return { bytes, combined, combinedSize: bytes.length, ivSize: 12, tagSize: 16 };
  },
};

export async function aesEncryptAsync(plaintext, key) {
  const bytes = typeof plaintext === 'string' ? Buffer.from(plaintext, 'base64') : plaintext;
  return AESSealedData.fromCombined(encryptBytes(bytes, key.bytes));
}

export async function aesDecryptAsync(sealedData, key) {
  // Android's cipher may ask for an output buffer that is larger than the plaintext.
  const padding = Buffer.alloc(Platform.OS === 'android' ? sealedData.tagSize : 0);
  return Uint8Array.from([...decryptBytes(sealedData.bytes, key.bytes), ...padding]);
}
