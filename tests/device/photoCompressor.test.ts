import { ImageManipulator } from 'expo-image-manipulator';

import { expoPhotoCompressor } from '@/device/photoCompressor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Like the native module, this one upscales, and holds each bitmap until it is released. */
function mockSourceImage(width, height) {
  const unreleasedObjects = new Set();
  const saveImage = jest.fn();
  let scale = 1;

  function createNativeObject(members) {
    unreleasedObjects.add(members);
    return { ...members, release: () => unreleasedObjects.delete(members) };
  }

  const context = createNativeObject({
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
    },
    async renderAsync() {
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      async function saveAsync(options) {
        await saveImage(options);
        return { uri: 'file:///cache/compressed.jpg', ...size };
      }
      return createNativeObject({ ...size, saveAsync });
    },
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { saveImage, unreleasedObjects };
}

const compressPhoto = () => expoPhotoCompressor.compressPhoto('file:///cache/camera.jpg');

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [2000, 2000, 1600, 1600],
  [1600, 900, 1600, 900],
  [640, 480, 640, 480],
])('a %i by %i photo becomes %i by %i', async (sourceWidth, sourceHeight, width, height) => {
  mockSourceImage(sourceWidth, sourceHeight);

  expect(await compressPhoto()).toEqual({ uri: 'file:///cache/compressed.jpg', width, height });
});

test('a photo is saved as a JPEG of quality 0.7', async () => {
  const { saveImage } = mockSourceImage(640, 480);

  await compressPhoto();

  expect(saveImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('a failed save releases every bitmap', async () => {
  const { saveImage, unreleasedObjects } = mockSourceImage(4032, 3024);
  saveImage.mockRejectedValue(new Error('Disk full'));

  await expect(compressPhoto()).rejects.toThrow('Disk full');

  expect(unreleasedObjects.size).toBe(0);
});
