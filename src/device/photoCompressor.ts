export interface CompressedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoCompressor {
  /** Writes an upright temporary JPEG within the photo size limit, never upscaled. */
  compressPhoto(sourceUri: string): Promise<CompressedPhoto>;
}
