import isEqual from 'lodash/isEqual';

import { CorruptRecordError } from '@/lib/errors';
import type { NavigationPreferences } from '@/lib/navigationApps';
import type { Op } from '@/lib/ops';
import type { StoredRoute } from '@/lib/route';
import { EMPTY_ROUTE_MARKS, type RouteMarks } from '@/lib/routeMarks';
import { INITIAL_SHIFT, type Shift } from '@/lib/shift';

import type { EncryptedStorage } from './encryptedStorage';
import { readRoute, writeRoute } from './routeStorage';

/** Everything that is stored on the device for one driver. */
export interface DriverData {
  route: StoredRoute;
  /** Oldest first. */
  ops: Op[];
  shift: Shift;
  marks: RouteMarks;
  navigationPreferences: NavigationPreferences;
}

const DEFAULT_NAVIGATION_PREFERENCES: NavigationPreferences = { appId: null, avoidedRoadTypes: [] };

async function readReplaceableRecord<Data>(
  storage: EncryptedStorage,
  name: keyof DriverData,
  defaultData: Data,
): Promise<Data> {
  try {
    return (await storage.readRecord<Data>(name)) ?? defaultData;
  } catch (error) {
    if (error instanceof CorruptRecordError) return defaultData;
    throw error;
  }
}

/** Rejects when `ops` is unreadable, because treating it as empty would overwrite unsent work. */
export async function readDriverData(storage: EncryptedStorage): Promise<DriverData> {
  const [route, ops, shift, marks, navigationPreferences] = await Promise.all([
    readRoute(storage),
    storage.readRecord<Op[]>('ops'),
    readReplaceableRecord(storage, 'shift', INITIAL_SHIFT),
    readReplaceableRecord(storage, 'marks', EMPTY_ROUTE_MARKS),
    readReplaceableRecord(storage, 'navigationPreferences', DEFAULT_NAVIGATION_PREFERENCES),
  ]);
  return { route, ops: ops ?? [], shift, marks, navigationPreferences };
}

/** Writes the records that differ from `previousData`. */
export async function writeDriverData(
  storage: EncryptedStorage,
  data: DriverData,
  previousData: DriverData,
): Promise<void> {
  async function writeChangedRecord(name: Exclude<keyof DriverData, 'route'>): Promise<void> {
    if (!isEqual(data[name], previousData[name])) await storage.writeRecord(name, data[name]);
  }

  // The order makes an interrupted pull safe to repeat: its warnings are stored before the route
  // that would hide the change, and its acknowledged ops are dropped only after that route.
  await writeChangedRecord('marks');
  if (data.route !== previousData.route) await writeRoute(storage, data.route, previousData.route);
  await writeChangedRecord('ops');
  await writeChangedRecord('shift');
  await writeChangedRecord('navigationPreferences');
}
