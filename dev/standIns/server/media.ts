import { createHash } from 'node:crypto';

export interface Upload {
  driverId: string;
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Uploads by `remoteKey`. */
export type Uploads = Map<string, Upload>;

/** Resolves to the `remoteKey`, which is the same for the same bytes from the same driver. */
export async function storeUpload(
  uploads: Uploads,
  driverId: string,
  body: FormData,
): Promise<string> {
  const file = body.get('file') as Blob;
  const bytes = new Uint8Array(await file.arrayBuffer());
  const remoteKey = createHash('sha256').update(driverId).update(bytes).digest('hex');
  uploads.set(remoteKey, { driverId, contentType: file.type, bytes });
  return remoteKey;
}
