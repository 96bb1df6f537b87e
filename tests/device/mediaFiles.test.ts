import fs from 'node:fs';
import os from 'node:os';

import { expoMediaFiles } from '@/device/mediaFiles';

import { Paths } from './nativeMocks/fileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./nativeMocks/fileSystem'));

const PHOTO_PATH = 'driver/order/photo.jpg';
const { createUploadBody, deleteDirectory, findFileUri, storeFile } = expoMediaFiles;
let sandboxDirectory;

function writeCacheFile(content = 'photo bytes') {
  fs.writeFileSync(`${sandboxDirectory}/cache/capture`, content);
  return `file://${sandboxDirectory}/cache/capture`;
}

function readStoredPhoto() {
  return fs.readFileSync(`${sandboxDirectory}/documents/media/driver/order/photo.jpg`, 'utf8');
}

beforeAll(() => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
});

beforeEach(() => {
  sandboxDirectory = fs.mkdtempSync(`${os.tmpdir()}/curbline-`);
  fs.mkdirSync(`${sandboxDirectory}/cache`);
  Paths.document = `file://${sandboxDirectory}/documents`;
});

afterEach(() => fs.rmSync(sandboxDirectory, { recursive: true }));

test('storeFile moves the file from the cache to the document directory', async () => {
  await storeFile(writeCacheFile(), PHOTO_PATH);

  expect(readStoredPhoto()).toBe('photo bytes');
  expect(fs.readdirSync(`${sandboxDirectory}/cache`)).toEqual([]);
});

test('storeFile accepts a source path without a scheme', async () => {
  await storeFile(writeCacheFile().replace('file://', ''), PHOTO_PATH);

  expect(readStoredPhoto()).toBe('photo bytes');
});

test('storeFile replaces an earlier file', async () => {
  await storeFile(writeCacheFile('first'), PHOTO_PATH);

  await storeFile(writeCacheFile('second'), PHOTO_PATH);

  expect(readStoredPhoto()).toBe('second');
});

test('repeating storeFile keeps the moved file', async () => {
  const sourceUri = writeCacheFile();
  await storeFile(sourceUri, PHOTO_PATH);

  await storeFile(sourceUri, PHOTO_PATH);

  expect(readStoredPhoto()).toBe('photo bytes');
});

test('storeFile rejects when the source was purged', async () => {
  const sourceUri = `file://${sandboxDirectory}/cache/purged`;

  await expect(storeFile(sourceUri, PHOTO_PATH)).rejects.toThrow('ENOENT');
});

test('the upload body is a React Native file part with a name and a type', async () => {
  await storeFile(writeCacheFile(), PHOTO_PATH);

  const body = await createUploadBody(PHOTO_PATH, 'image/jpeg');

  const uri = `file://${sandboxDirectory}/documents/media/driver/order/photo.jpg`;
  expect(body?.getAll('file')).toEqual([{ uri, name: 'photo.jpg', type: 'image/jpeg' }]);
});

test('a missing file has no URI and no upload body', async () => {
  expect(await findFileUri(PHOTO_PATH)).toBeNull();
  expect(await createUploadBody(PHOTO_PATH, 'image/jpeg')).toBeNull();
});

test('deleteDirectory deletes only that directory', async () => {
  await storeFile(writeCacheFile(), PHOTO_PATH);
  await storeFile(writeCacheFile(), 'driver/other-order/photo.jpg');

  await deleteDirectory('driver/other-order');

  expect(fs.readdirSync(`${sandboxDirectory}/documents/media/driver`)).toEqual(['order']);
});

test('deleteDirectory ignores a missing directory', async () => {
  await expect(deleteDirectory('driver/order')).resolves.toBeUndefined();
});
