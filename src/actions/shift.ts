import { canShareLocation, type Shift } from '@/lib/shift';
import { getTimestamp, SECOND_MS } from '@/lib/time';
import type { UpdateOptions } from '@/store/driverStore';
import { detachTasks } from '@/sync/concurrency';

import { clockOutOfAllOrders } from './clock';
import { requestNotificationPermission } from './notificationPermission';
import type { DriverServices } from './services';
import { applySharingState } from './sharing';

const SHIFT_UPLOAD_TIMEOUT_MS = 3 * SECOND_MS;
/** Sharing must stop even when the phone's storage is full. */
const STOP_OPTIONS: UpdateOptions = { isWriteOptional: true };

type ShiftSwitches = Pick<Shift, 'onClock' | 'sharingId'>;

/** Stores a shift change for upload. Resolves to false when it changed nothing. */
async function storeShiftChange(
  { store }: DriverServices,
  getSwitches: (shift: Shift) => Partial<ShiftSwitches>,
  options?: UpdateOptions,
): Promise<boolean> {
  let isChanged = false;
  await store.updateData(({ shift }) => {
    const changed = { ...shift, ...getSwitches(shift) };
    isChanged = changed.onClock !== shift.onClock || changed.sharingId !== shift.sharingId;
    return isChanged
      ? { shift: { ...changed, unsentChangeAt: getTimestamp(), lastPing: null } }
      : {};
  }, options);
  return isChanged;
}

async function changeShift(
  driver: DriverServices,
  getSwitches: (shift: Shift) => Partial<ShiftSwitches>,
  options?: UpdateOptions,
): Promise<void> {
  await storeShiftChange(driver, getSwitches, options);
  detachTasks(driver.sync.flushShiftChange(SHIFT_UPLOAD_TIMEOUT_MS));
  await applySharingState(driver);
}

/** Keeps the driver on the clock. */
export function stopSharing(driver: DriverServices): Promise<void> {
  return changeShift(driver, () => ({ sharingId: null }), STOP_OPTIONS);
}

/**
 * Stops the period of sharing that a notification belongs to. Resolves to false for a duplicate or
 * stale `sharingId`.
 */
export async function stopSharingById(driver: DriverServices, sharingId: string): Promise<boolean> {
  const isStopped = await storeShiftChange(
    driver,
    (shift) => (shift.sharingId === sharingId ? { sharingId: null } : {}),
    STOP_OPTIONS,
  );
  // Location updates keep a background process alive, so the server is told before they stop.
  if (isStopped) await driver.sync.flushShiftChange(SHIFT_UPLOAD_TIMEOUT_MS);
  await applySharingState(driver);
  return isStopped;
}

/** Asks for the missing permissions. Without location access, sharing stays off. */
export async function startSharing(driver: DriverServices): Promise<void> {
  const { device, store } = driver;
  const locationAccess = await device.location.requestAccess();
  store.setStatus({ locationAccess });
  if (!canShareLocation(locationAccess)) return;

  await requestNotificationPermission(driver);
  try {
    await changeShift(driver, ({ onClock, sharingId }) =>
      onClock ? { sharingId: sharingId ?? device.cryptography.createUuid() } : {},
    );
  } catch (error) {
    // The app must not report sharing when location updates did not start.
    await stopSharing(driver);
    throw error;
  }
}

export async function goOnClock(driver: DriverServices): Promise<void> {
  await changeShift(driver, () => ({ onClock: true }));
  await startSharing(driver);
}

export async function goOffClock(driver: DriverServices): Promise<void> {
  await changeShift(driver, () => ({ onClock: false, sharingId: null }), STOP_OPTIONS);
  await clockOutOfAllOrders(driver);
}
