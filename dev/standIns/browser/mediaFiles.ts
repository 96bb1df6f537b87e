import type { MediaFiles } from '@/device/mediaFiles';

const CACHE_NAME = 'simulatedPhone.media';

async function readFile(path: string): Promise<Blob | null> {
  const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
  return response?.blob() ?? null;
}

/** Keeps the bytes in CacheStorage, because a `blob:` URI does not survive a reload. */
export const browserMediaFiles: MediaFiles = {
  async storeFile(sourceUri, path) {
    const [cache, source] = await Promise.all([caches.open(CACHE_NAME), fetch(sourceUri)]);
    await cache.put(`/${path}`, new Response(await source.blob()));
  },
  async findFileUri(path) {
    const file = await readFile(path);
    return file && URL.createObjectURL(file);
  },
  async createUploadBody(path, contentType) {
    const file = await readFile(path);
    if (!file) return null;
    const body = new FormData();
    body.append('file', new Blob([file], { type: contentType }));
    return body;
  },
  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
    }
  },
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};
