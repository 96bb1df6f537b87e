import { randomBytes } from 'node:crypto';

import type { MediaKind } from '@/lib/mediaPaths';

const BASE64_IMAGES: Record<MediaKind, string> = {
  photo:
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAwT/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCQCY7/2Q==',
  signature:
    'iVBORw0KGgoAAAANSUhEUgAAABAAAAAIAQAAAADYDUI6AAAAIElEQVQI12P4/5/h/0+G/4cZ/skz/PjPcPg/w3ygyH8Aq6sOKzclXDUAAAAASUVORK5CYII=',
};

/** Returns a valid JPEG or PNG. Decoders ignore the random suffix that makes each one distinct. */
export function createSampleImage(kind: MediaKind): Uint8Array<ArrayBuffer> {
  return Uint8Array.from([...Buffer.from(BASE64_IMAGES[kind], 'base64'), ...randomBytes(16)]);
}
