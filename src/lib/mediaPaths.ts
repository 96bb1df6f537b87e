export type MediaKind = 'photo' | 'signature';

export const MEDIA_FORMATS = {
  photo: { extension: 'jpg', contentType: 'image/jpeg' },
  signature: { extension: 'png', contentType: 'image/png' },
} as const;

export function getMediaDirectory(driverId: string, orderId: string): string {
  return `${driverId}/${orderId}`;
}

export function getMediaPath(
  driverId: string,
  kind: MediaKind,
  record: { id: string; orderId: string },
): string {
  const directory = getMediaDirectory(driverId, record.orderId);
  return `${directory}/${record.id}.${MEDIA_FORMATS[kind].extension}`;
}
