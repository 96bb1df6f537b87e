import { expoCryptography } from '@/device/cryptography';

jest.mock('expo-crypto', () => jest.requireActual('./nativeMocks/crypto'));

const { decryptText, encryptText, generateKey } = expoCryptography;

test('text outside ASCII survives encryption and decryption', async () => {
  const key = await generateKey();

  const ciphertext = await encryptText('Nguyễn 📦 #3', key);

  expect(await decryptText(ciphertext, key)).toBe('Nguyễn 📦 #3');
});

test('decryption with another key rejects', async () => {
  const ciphertext = await encryptText('Side gate', await generateKey());

  await expect(decryptText(ciphertext, await generateKey())).rejects.toThrow('authenticate');
});
