import type { LocationAccess } from '@/device/location';

import { isSharing, type Shift } from './shift';

export type SharingProblem = Exclude<LocationAccess, 'granted'> | 'stopped';

/** Returns why dispatch has no precise location for a driver who is on the clock. */
export function getSharingProblem(
  shift: Shift,
  access: LocationAccess | null,
): SharingProblem | null {
  if (!shift.onClock || access === null) return null;
  if (access !== 'granted' && access !== 'approximate') return access;
  if (!isSharing(shift)) return 'stopped';
  return access === 'approximate' ? access : null;
}
