import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

const MAX_LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

export interface CompressedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoCompressor {
  /** Writes an upright temporary JPEG within the photo size limit, never upscaled. */
  compressPhoto(sourceUri: string): Promise<CompressedPhoto>;
}

async function renderWithinSizeLimit(context: ImageManipulatorContext): Promise<ImageRef> {
  // Loading applies the EXIF orientation, so only a rendered image has the upright dimensions.
  const image = await context.renderAsync();
  const { width, height } = image;
  // `resize` would upscale a smaller image.
  if (Math.max(width, height) <= MAX_LONG_EDGE_PX) return image;

  image.release();
  context.resize(width >= height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX });
  return context.renderAsync();
}

export const expoPhotoCompressor: PhotoCompressor = {
  async compressPhoto(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      image = await renderWithinSizeLimit(context);
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      image?.release();
      context.release();
    }
  },
};
