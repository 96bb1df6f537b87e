import { randomUUID } from 'node:crypto';

import type { MediaFiles } from '@/device/mediaFiles';
import type { PhotoCompressor } from '@/device/photoCompressor';
import { MEDIA_FORMATS, type MediaKind } from '@/lib/mediaPaths';

import { createSampleImage } from './sampleImages';

type FileBytes = Uint8Array<ArrayBuffer>;

export interface FakeMediaFiles extends MediaFiles {
  /** The purgeable cache directory, by URI. */
  cacheFiles: Map<string, FileBytes>;
  /** The media directory, by path. */
  storedFiles: Map<string, FileBytes>;
  /** While true, `storeFile` rejects. */
  isDiskFull: boolean;
  /** Writes an image as the camera or the signature pad does, and returns its URI. */
  createCacheFile(kind: MediaKind, bytes?: FileBytes): string;
}

function readCacheFile({ cacheFiles }: FakeMediaFiles, uri: string): FileBytes {
  const bytes = cacheFiles.get(uri);
  if (!bytes) throw new Error(`File ${uri} does not exist`);
  return bytes;
}

export function createFakeMediaFiles(): FakeMediaFiles {
  const cacheFiles = new Map<string, FileBytes>();
  const storedFiles = new Map<string, FileBytes>();
  const mediaFiles: FakeMediaFiles = {
    cacheFiles,
    storedFiles,
    isDiskFull: false,
    createCacheFile(kind, bytes = createSampleImage(kind)) {
      const uri = `file:///cache/${randomUUID()}.${MEDIA_FORMATS[kind].extension}`;
      cacheFiles.set(uri, bytes);
      return uri;
    },
    async storeFile(sourceUri, path) {
      if (mediaFiles.isDiskFull) throw new Error(`No space left to write ${path}`);
      const isAlreadyMoved = !cacheFiles.has(sourceUri) && storedFiles.has(path);
      if (isAlreadyMoved) return;
      storedFiles.set(path, readCacheFile(mediaFiles, sourceUri));
      cacheFiles.delete(sourceUri);
    },
    findFileUri: async (path) => (storedFiles.has(path) ? `file:///media/${path}` : null),
    async createUploadBody(path, contentType) {
      const bytes = storedFiles.get(path);
      if (!bytes) return null;
      const body = new FormData();
      body.append('file', new Blob([bytes], { type: contentType }));
      return body;
    },
    async deleteDirectory(directoryPath) {
      for (const path of storedFiles.keys()) {
        if (path.startsWith(`${directoryPath}/`)) storedFiles.delete(path);
      }
    },
    deleteTemporaryFile: async (uri) => void cacheFiles.delete(uri),
  };
  return mediaFiles;
}

/** Copies the photo's bytes unchanged, and reports the size of a compressed landscape photo. */
export function createFakePhotoCompressor(mediaFiles: FakeMediaFiles): PhotoCompressor {
  return {
    async compressPhoto(sourceUri) {
      const uri = mediaFiles.createCacheFile('photo', readCacheFile(mediaFiles, sourceUri));
      return { uri, width: 1600, height: 1200 };
    },
  };
}
