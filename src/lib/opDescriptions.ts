import { formatCount } from './format';
import type { Op } from './ops';

const OUTCOME_LABELS = {
  Complete: 'Complete',
  Undeliverable: 'Unable to deliver',
  Removed: 'Remove from route',
};

/** Names an op's type after the action that the driver took. */
export function getOpLabel(op: Op): string {
  switch (op.kind) {
    case 'clock':
      return op.payload.type === 'In' ? 'Clock in' : 'Clock out';
    case 'markOnTruck':
      return 'Mark on truck';
    case 'message':
      return op.payload.channel === 'Email' ? 'Email PDF' : '“On our way” text';
    case 'note':
      return 'Note';
    case 'outcome':
      return OUTCOME_LABELS[op.payload.type];
    case 'photo':
      return 'Photo';
    case 'signature':
      return 'Signature';
  }
}

/** Returns the text that the driver typed for `op`, which tells two ops of one kind apart. */
export function getOpText(op: Op): string | null {
  if (op.kind === 'note') return op.payload.text;
  if (op.kind === 'signature') return `Signed by ${op.payload.signerName}`;
  if (op.kind === 'outcome') return op.payload.reasonText ?? null;
  return null;
}

export function formatAttemptCount(attemptCount: number): string {
  return attemptCount === 0 ? 'No attempts yet' : formatCount(attemptCount, 'attempt');
}
