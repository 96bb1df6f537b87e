import { HttpStatusCode } from 'axios';

import { uploadMedia } from '@/api/media';
import { postCustomerMessage } from '@/api/messages';
import { postOp } from '@/api/ops';
import { RejectionError } from '@/lib/errors';
import { getMediaPath, MEDIA_FORMATS, type MediaKind } from '@/lib/mediaPaths';
import { updateOp, type Op } from '@/lib/ops';

import type { SyncContext } from './syncContext';

async function uploadOpFile(context: SyncContext, op: Op & { kind: MediaKind }): Promise<string> {
  const { api, device, driverId, store } = context;
  const path = getMediaPath(driverId, op.kind, { id: op.id, orderId: op.payload.orderId });
  const body = await device.mediaFiles.createUploadBody(path, MEDIA_FORMATS[op.kind].contentType);
  if (body === null) throw new RejectionError(HttpStatusCode.Gone, 'media_file_missing');

  const remoteKey = await uploadMedia(api, body);
  await store.updateData(({ ops }) => ({ ops: updateOp(ops, op.id, { remoteKey }) }));
  return remoteKey;
}

/** Makes the requests for one attempt at `op`. */
export async function sendOp(context: SyncContext, op: Op): Promise<void> {
  const { id } = op;
  switch (op.kind) {
    case 'message':
      return postCustomerMessage(context.api, id, op.payload);
    case 'photo':
    case 'signature': {
      const remoteKey = op.remoteKey ?? (await uploadOpFile(context, op));
      return postOp(context.api, { id, kind: op.kind, payload: { ...op.payload, remoteKey } });
    }
    default:
      return postOp(context.api, { id, kind: op.kind, payload: op.payload });
  }
}
