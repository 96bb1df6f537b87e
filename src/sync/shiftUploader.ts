import { postPings, putShift } from '@/api/shift';
import { ignoreRejection } from '@/lib/errors';
import { isSharing } from '@/lib/shift';
import { SECOND_MS } from '@/lib/time';

import { coalesceCalls } from './concurrency';
import { getMonotonicTimeMs } from './monotonicClock';
import type { SyncContext } from './syncContext';

const UPLOAD_INTERVAL_MS = 10 * SECOND_MS;

export interface ShiftUploader {
  /** Sends the unacknowledged shift change now. */
  uploadShiftChange(): Promise<void>;
  /** Sends the unacknowledged shift change and the buffered pings, at most once per interval. */
  uploadIfDue(): Promise<void>;
}

async function sendShiftChange({ api, store }: SyncContext): Promise<void> {
  const sent = store.getState().shift;
  if (sent.unsentChangeAt === null) return;
  await putShift(api, {
    onClock: sent.onClock,
    sharing: isSharing(sent),
    changedAt: sent.unsentChangeAt,
  }).catch(ignoreRejection);
  await store.updateData(({ shift }) => {
    const isUnchanged = shift.onClock === sent.onClock && shift.sharingId === sent.sharingId;
    return isUnchanged ? { shift: { ...shift, unsentChangeAt: null } } : {};
  });
}

async function sendPings({ api, store }: SyncContext): Promise<void> {
  const { pings } = store.getState().shift;
  if (pings.length === 0) return;
  await postPings(api, pings).catch(ignoreRejection);
  const sentPings = new Set(pings);
  await store.updateData(({ shift }) => ({
    shift: { ...shift, pings: shift.pings.filter((ping) => !sentPings.has(ping)) },
  }));
}

export function createShiftUploader(context: SyncContext): ShiftUploader {
  const uploadShiftChange = coalesceCalls(() => sendShiftChange(context));
  const uploadPings = coalesceCalls(() => sendPings(context));
  let dueTimeMs = 0;

  async function uploadIfDue(): Promise<void> {
    const { pings, unsentChangeAt } = context.store.getState().shift;
    const hasUnsentData = unsentChangeAt !== null || pings.length > 0;
    if (!hasUnsentData || getMonotonicTimeMs() < dueTimeMs) return;
    dueTimeMs = getMonotonicTimeMs() + UPLOAD_INTERVAL_MS;
    await uploadShiftChange();
    await uploadPings();
  }

  return { uploadShiftChange, uploadIfDue };
}
