/** Each fault breaks one part of a driver's phone for `durationMs`, then restores it. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { addNote } from '@/actions/notes';

import type { SimulatedDriver } from './simulatedDriver';

/** The errors of the fake phone's storage and media directory. */
export const WRITE_ERROR_PATTERN = /Storage write failed|No space left/;

type PhoneFault = (driver: SimulatedDriver, durationMs: number) => Promise<void>;

const killApp: PhoneFault = async (driver, durationMs) => {
  driver.killApp();
  await sleep(durationMs);
  await driver.relaunchApp();
};

const disconnectNetwork: PhoneFault = async ({ phone }, durationMs) => {
  phone.setState({ isOnline: false });
  await sleep(durationMs);
  phone.setState({ isOnline: true });
};

const dropResponses: PhoneFault = async (driver, durationMs) => {
  driver.isDroppingResponses = true;
  await sleep(durationMs);
  driver.isDroppingResponses = false;
};

const failStorageWrites: PhoneFault = async ({ app, phone }, durationMs) => {
  phone.storage.failWrites();
  const [orderId = ''] = Object.keys(app.store.getState().orders);
  const note = { id: randomUUID(), orderId, text: 'This note cannot be saved' };
  await assert.rejects(addNote(app, note), WRITE_ERROR_PATTERN);
  await sleep(durationMs);
  phone.storage.clearFailures();
};

const failMediaWrites: PhoneFault = async ({ phone }, durationMs) => {
  phone.mediaFiles.isDiskFull = true;
  await sleep(durationMs);
  phone.mediaFiles.isDiskFull = false;
};

export const PHONE_FAULTS = [
  killApp,
  disconnectNetwork,
  dropResponses,
  failStorageWrites,
  failMediaWrites,
];
