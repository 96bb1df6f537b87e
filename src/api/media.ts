import { fromByteArray } from 'base64-js';

import { SECOND_MS } from '@/lib/time';

import type { ApiClient } from './client';
import { requestJson, sendRequest } from './http';
import type { UploadResult } from './types';

const MEDIA_TIMEOUT_MS = 120 * SECOND_MS;

/** Resolves to the file's `remoteKey`. */
export async function uploadMedia(api: ApiClient, body: FormData): Promise<string> {
  const config = { method: 'POST', url: '/media', data: body, timeout: MEDIA_TIMEOUT_MS };
  const { remoteKey } = await requestJson<UploadResult>(api.http, config, 'remoteKey');
  return remoteKey;
}

/** Resolves to a `data:` URI, which keeps the image out of the disk cache. */
export async function downloadMedia(api: ApiClient, remoteKey: string): Promise<string> {
  const { data, headers } = await sendRequest<ArrayBuffer>(
    api.http,
    {
      url: `/media/${encodeURIComponent(remoteKey)}`,
      responseType: 'arraybuffer',
      timeout: MEDIA_TIMEOUT_MS,
    },
    (response) => String(response.headers['content-type']).startsWith('image/'),
  );
  return `data:${String(headers['content-type'])};base64,${fromByteArray(new Uint8Array(data))}`;
}
