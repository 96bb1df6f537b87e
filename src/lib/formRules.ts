import type { ReasonCode } from '@/api/types';

// Each rule returns why the form cannot be saved, or null when it is valid.

export const MAX_NOTE_LENGTH = 1000;
const MAX_SIGNER_NAME_LENGTH = 80;
export const MAX_REASON_TEXT_LENGTH = 500;
const MIN_SIGNATURE_POINT_COUNT = 10;

export const REASON_LABELS: Record<ReasonCode, string> = {
  CustomerAbsent: 'Customer absent',
  WrongAddress: 'Wrong address',
  Refused: 'Refused',
  AccessBlocked: 'Access blocked',
  Damaged: 'Damaged',
  Other: 'Other',
};

/** Trims `text` and drops what PostgreSQL cannot store: NUL and unpaired surrogates. */
export function normalizeText(text: string): string {
  return [...text]
    .filter((character) => character !== '\0' && !/^[\ud800-\udfff]$/.test(character))
    .join('')
    .trim();
}

/** Counts code points after normalization, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

function getLengthError(label: string, text: string, maxLength: number): string | null {
  return countCharacters(text) > maxLength ? `Keep the ${label} to ${maxLength} characters` : null;
}

export function getNoteError(text: string): string | null {
  if (countCharacters(text) === 0) return 'Write a note first';
  return getLengthError('note', text, MAX_NOTE_LENGTH);
}

export function getSignerNameError(signerName: string): string | null {
  if (countCharacters(signerName) === 0) return 'Enter the name of the person signing';
  return getLengthError('name', signerName, MAX_SIGNER_NAME_LENGTH);
}

export function getSignatureError(signerName: string, pointCount: number): string | null {
  if (pointCount < MIN_SIGNATURE_POINT_COUNT) return 'Sign in the box first';
  return getSignerNameError(signerName);
}

export function getReasonError(reasonCode: ReasonCode, reasonText: string): string | null {
  if (reasonCode === 'Other' && countCharacters(reasonText) === 0) return 'Say what happened';
  return getLengthError('reason', reasonText, MAX_REASON_TEXT_LENGTH);
}
