import { SECOND_MS } from '@/lib/time';

export const MAX_BACKOFF_MS = 300 * SECOND_MS;

/** Returns 2, 4, 8 … seconds for the first, second, third … failure, up to `maxDelayMs`. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs = MAX_BACKOFF_MS): number {
  return Math.min(2 ** failureCount * SECOND_MS, maxDelayMs);
}
