import type { OpPayloads, ServerOrder } from '@/api/types';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import type { Account } from './accounts';
import { ApiError } from './apiError';
import type { Uploads } from './media';
import { isFinished } from './orders';

const MAX_PHOTO_COUNT = 10;
const SMS_INTERVAL_MS = 15 * MINUTE_MS;

export type OpRequest = {
  [Kind in keyof OpPayloads]: { id: string; kind: Kind; payload: OpPayloads[Kind] };
}[keyof OpPayloads];

interface OpContext {
  account: Account;
  order: ServerOrder;
  reopenRevision: number;
  uploads: Uploads;
}

type OrderChanges = Partial<ServerOrder>;
type OpRecord<Kind extends keyof OpPayloads> = OpPayloads[Kind] & { id: string; driverId: string };

function isAssigned({ account, order }: OpContext): boolean {
  return order.assignedDriverId === account.user.id;
}

function assertUploaded({ account, uploads }: OpContext, remoteKey: string): void {
  if (uploads.get(remoteKey)?.driverId !== account.user.id) {
    throw new ApiError(422, 'media_not_found');
  }
}

function getPhotoChanges(context: OpContext, photo: OpRecord<'photo'>): OrderChanges {
  const { photos } = context.order;
  assertUploaded(context, photo.remoteKey);
  if (photos.filter(({ driverId }) => driverId === photo.driverId).length >= MAX_PHOTO_COUNT) {
    throw new ApiError(422, 'too_many_photos');
  }
  return { photos: [...photos, photo] };
}

function getOutcomeChanges(context: OpContext, record: OpRecord<'outcome'>): OrderChanges {
  const { order, reopenRevision } = context;
  const { orderRevision, reasonCode = null, reasonText = null, ...outcome } = record;
  if (isFinished(order)) throw new ApiError(422, 'order_already_final');
  if ((orderRevision ?? Infinity) < reopenRevision) throw new ApiError(422, 'order_reopened');

  const outcomes = [...order.outcomes, { ...outcome, reasonCode, reasonText }];
  if (!isAssigned(context) && outcome.type !== 'Complete') return { outcomes };
  const assignedDriverId = outcome.type === 'Removed' ? null : outcome.driverId;
  return { outcomes, status: outcome.type, assignedDriverId };
}

function assertEmailAllowed({ account, order }: OpContext): void {
  if (order.customerEmail === null) throw new ApiError(409, 'customer_email_missing');
  if (!account.tenant.canSendEmail) throw new ApiError(422, 'channel_not_configured');
}

function assertSmsAllowed(context: OpContext): void {
  const { account, order } = context;
  if (order.dialablePhone === null) throw new ApiError(409, 'customer_phone_missing');
  if (!account.tenant.canSendSms) throw new ApiError(422, 'channel_not_configured');
  if (isFinished(order)) throw new ApiError(422, 'order_already_final');
  if (!isAssigned(context)) throw new ApiError(422, 'order_not_assigned');
  const remainingMs = order.smsAvailableAt ? Date.parse(order.smsAvailableAt) - Date.now() : 0;
  if (remainingMs > 0) {
    throw new ApiError(429, 'sms_rate_limited', Math.ceil(remainingMs / SECOND_MS));
  }
}

function getMessageChanges(context: OpContext, record: OpRecord<'message'>): OrderChanges {
  const message = { ...record, status: 'Queued', error: null } as const;
  const messages = [...context.order.messages, message];
  if (message.channel === 'Email') {
    assertEmailAllowed(context);
    return { messages };
  }
  assertSmsAllowed(context);
  return { messages, smsAvailableAt: new Date(Date.now() + SMS_INTERVAL_MS).toISOString() };
}

/** Returns what `op` changes in its order, or throws the ApiError that rejects it. */
export function getOpChanges(context: OpContext, op: OpRequest): OrderChanges {
  const { account, order } = context;
  const ids = { id: op.id, driverId: account.user.id };
  switch (op.kind) {
    case 'note':
      return { notes: [...order.notes, { ...ids, ...op.payload }] };
    case 'photo':
      return getPhotoChanges(context, { ...ids, ...op.payload });
    case 'signature':
      assertUploaded(context, op.payload.remoteKey);
      return { signatures: [...order.signatures, { ...ids, ...op.payload }] };
    case 'clock':
      return { clockEvents: [...order.clockEvents, { ...ids, clockInId: null, ...op.payload }] };
    case 'outcome':
      return getOutcomeChanges(context, { ...ids, ...op.payload });
    case 'message':
      return getMessageChanges(context, { ...ids, ...op.payload });
    case 'markOnTruck':
      return isAssigned(context) && order.status === 'Ready' ? { status: 'OnTruck' } : {};
  }
}
