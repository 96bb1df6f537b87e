import type { Session } from '@/api/types';
import type { Device } from '@/device/device';

import { parseRecord, serializeRecord } from './recordFormat';

const DEVICE_ID_KEY = 'curbline.deviceId';
const SESSION_KEY = 'curbline.session';
const PENDING_LOGOUT_KEY = 'curbline.pendingLogout';

/** Reads this installation's id, creating it on the first launch. */
export async function loadDeviceId(device: Device): Promise<string> {
  const storedId = await device.storage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;

  // The iOS keychain outlives an uninstall, and a new installation must start signed out.
  await deleteSession(device);
  const deviceId = device.cryptography.createUuid();
  await device.storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** A pending logout voids the stored session, in case the app stopped before deleting it. */
export async function readSession(device: Device): Promise<Session | null> {
  const [text, pendingLogoutToken] = await Promise.all([
    device.secureStorage.getItem(SESSION_KEY),
    readPendingLogout(device),
  ]);
  return text === null || pendingLogoutToken !== null ? null : parseRecord<Session>(text);
}

export function writeSession(device: Device, session: Session): Promise<void> {
  return device.secureStorage.setItem(SESSION_KEY, serializeRecord(session));
}

export function deleteSession(device: Device): Promise<void> {
  return device.secureStorage.removeItem(SESSION_KEY);
}

/** Reads the refresh token of a session that ended here but that the server has not revoked. */
export function readPendingLogout(device: Device): Promise<string | null> {
  return device.secureStorage.getItem(PENDING_LOGOUT_KEY);
}

export function writePendingLogout(device: Device, refreshToken: string): Promise<void> {
  return device.secureStorage.setItem(PENDING_LOGOUT_KEY, refreshToken);
}

export function deletePendingLogout(device: Device): Promise<void> {
  return device.secureStorage.removeItem(PENDING_LOGOUT_KEY);
}
