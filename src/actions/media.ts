import { downloadMedia } from '@/api/media';
import { getPhotoDisabledReason, getSignatureDisabledReason } from '@/lib/actionRules';
import { buildClockOutOps } from '@/lib/clock';
import { assertAllowed } from '@/lib/errors';
import { getSignerNameError, normalizeText } from '@/lib/formRules';
import { getMediaPath, type MediaKind } from '@/lib/mediaPaths';
import type { Photo, Signature } from '@/lib/orders';
import { getTimestamp } from '@/lib/time';
import { requireOrder } from '@/store/selectors';

import type { DriverServices } from './services';

interface MediaInput {
  /** Created with the capture, so that saving the same capture twice adds one record. */
  id: string;
  orderId: string;
  /** The temporary file that the camera or the signature pad wrote. */
  uri: string;
}

export async function addPhoto(
  { device, driverId, store }: DriverServices,
  { id, orderId, uri }: MediaInput,
): Promise<void> {
  const takenAt = getTimestamp();
  const { uri: compressedUri, width, height } = await device.photoCompressor.compressPhoto(uri);
  const path = getMediaPath(driverId, 'photo', { id, orderId });
  await device.mediaFiles.storeFile(compressedUri, path);
  await store.appendOps((state) => {
    const order = requireOrder(state, orderId);
    if (order.photos.some((photo) => photo.id === id)) return [];
    assertAllowed(getPhotoDisabledReason(order, driverId));
    return [{ id, kind: 'photo', payload: { orderId, width, height, takenAt } }];
  });
}

/** Also clocks out of the order, in the same write. It does not complete the order. */
export async function saveSignature(
  { device, driverId, store }: DriverServices,
  { id, orderId, uri, signerName }: MediaInput & { signerName: string },
): Promise<void> {
  assertAllowed(getSignerNameError(signerName));
  const capturedAt = getTimestamp();
  await device.mediaFiles.storeFile(uri, getMediaPath(driverId, 'signature', { id, orderId }));
  await store.appendOps((state) => {
    const order = requireOrder(state, orderId);
    if (order.signatures.some((signature) => signature.id === id)) return [];
    assertAllowed(getSignatureDisabledReason(order));
    const payload = { orderId, signerName: normalizeText(signerName), capturedAt };
    return [
      { id, kind: 'signature', payload },
      ...buildClockOutOps(order, driverId, capturedAt, 'Signature'),
    ];
  });
}

/**
 * Resolves to a URI that shows `record`: the file on this phone, or else the server's copy.
 * Resolves to null when neither exists, and rejects when the download fails.
 */
export async function loadMediaUri(
  { api, device, downloadedMedia, driverId }: DriverServices,
  kind: MediaKind,
  record: Photo | Signature,
): Promise<string | null> {
  const fileUri = await device.mediaFiles.findFileUri(getMediaPath(driverId, kind, record));
  if (fileUri !== null || record.remoteKey === null) return fileUri;

  const dataUri =
    downloadedMedia.get(record.remoteKey) ?? (await downloadMedia(api, record.remoteKey));
  downloadedMedia.set(record.remoteKey, dataUri);
  return dataUri;
}
