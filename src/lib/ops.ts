import type { OpPayloads } from '@/api/types';

export type OpKind = keyof OpPayloads;

/** What an action asks to queue. A media op gets its `remoteKey` later, from the upload. */
export type OpContent = {
  [Kind in OpKind]: { kind: Kind; payload: Omit<OpPayloads[Kind], 'remoteKey'> };
}[OpKind];

/**
 * - Pending: not yet sent.
 * - Exhausted: failed MAX_ATTEMPT_COUNT times, and is still retried at the longest interval.
 * - Rejected: refused by the server.
 * - Reverted: refused by the server, and a later pull has stored the order's true state.
 * - Acknowledged: applied by the server, and kept until a pull includes its effect.
 * - Cancelled: a text that became obsolete before it was sent, or a closed order's discarded Out.
 *
 * The driver sees Exhausted, Rejected and Reverted as Failed.
 */
export type OpState =
  'Pending' | 'Exhausted' | 'Rejected' | 'Reverted' | 'Acknowledged' | 'Cancelled';

export interface OpProgress {
  state: OpState;
  attempts: number;
  /** The error code of the last failed attempt. */
  lastError: string | null;
  remoteKey: string | null;
}

/** `orderNumber` identifies the op to the driver even when its order is not on the device. */
export type Op = OpContent & OpProgress & { id: string; orderNumber: string };

export const MAX_ATTEMPT_COUNT = 8;

export const INITIAL_OP_PROGRESS: OpProgress = {
  state: 'Pending',
  attempts: 0,
  lastError: null,
  remoteKey: null,
};

export function isRejectedOp(op: Op): boolean {
  return op.state === 'Rejected' || op.state === 'Reverted';
}

export function isFailedOp(op: Op): boolean {
  return op.state === 'Exhausted' || isRejectedOp(op);
}

/** Whether the sender will still send `op` with no action from the driver. */
export function isQueuedOp(op: Op): boolean {
  return op.state === 'Pending' || op.state === 'Exhausted';
}

/** Whether `op` holds work that the server does not have. */
export function isUnsentOp(op: Op): boolean {
  return op.state === 'Pending' || isFailedOp(op);
}

export function updateOp(ops: Op[], opId: string, progress: Partial<OpProgress>): Op[] {
  return ops.map((op) => (op.id === opId ? { ...op, ...progress } : op));
}
