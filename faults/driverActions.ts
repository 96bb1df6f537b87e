/** What a driver does in the app, through the actions that the screens call. */
import { randomUUID } from 'node:crypto';

import { clockIn, clockOut } from '@/actions/clock';
import { sendCustomerMessage } from '@/actions/customerContact';
import { addPhoto, saveSignature } from '@/actions/media';
import { addNote } from '@/actions/notes';
import { completeOrder, markOnTruck, markUndeliverable, removeFromRoute } from '@/actions/outcomes';
import { RuleError } from '@/lib/errors';
import type { MediaKind } from '@/lib/mediaPaths';

import { createSampleImage } from '../dev/standIns/phone/sampleImages';
import { WRITE_ERROR_PATTERN } from './phoneFaults';
import type { Random } from './random';
import type { SimulatedDriver } from './simulatedDriver';

const ACTIONS_PER_OUTCOME = 12;
/** A driver works on the first stops of the route, so that one order gets a sequence of ops. */
const ACTIVE_STOP_COUNT = 3;

type DriverAction = (driver: SimulatedDriver, orderId: string) => Promise<void>;

function captureImage(driver: SimulatedDriver, kind: MediaKind): { id: string; uri: string } {
  const id = randomUUID();
  const bytes = createSampleImage(kind);
  driver.capturedBytesByOpId.set(id, bytes);
  return { id, uri: driver.phone.mediaFiles.createCacheFile(kind, bytes) };
}

const STOP_ACTIONS: DriverAction[] = [
  ({ app }, orderId) => markOnTruck(app, [orderId]),
  ({ app }, orderId) => clockIn(app, orderId),
  ({ app }, orderId) => clockOut(app, orderId),
  ({ app }, orderId) => addNote(app, { id: randomUUID(), orderId, text: `Note ${randomUUID()}` }),
  ({ app }, orderId) => sendCustomerMessage(app, orderId, 'Email'),
  ({ app }, orderId) => sendCustomerMessage(app, orderId, 'Sms'),
  (driver, orderId) => addPhoto(driver.app, { ...captureImage(driver, 'photo'), orderId }),
  (driver, orderId) =>
    saveSignature(driver.app, { ...captureImage(driver, 'signature'), orderId, signerName: 'Sam' }),
];

const OUTCOME_ACTIONS: DriverAction[] = [
  ({ app }, orderId) => completeOrder(app, orderId),
  ({ app }, orderId) => markUndeliverable(app, orderId, 'Other', 'The road is closed'),
  ({ app }, orderId) => removeFromRoute(app, orderId),
];

export async function runDriverAction(driver: SimulatedDriver, random: Random): Promise<void> {
  const isOutcome = random.getInteger(1, ACTIONS_PER_OUTCOME) === 1;
  const runAction = random.pickItem(isOutcome ? OUTCOME_ACTIONS : STOP_ACTIONS);
  const order = driver.app.store.getState().openOrders[random.getInteger(0, ACTIVE_STOP_COUNT - 1)];
  if (!driver.isAppRunning || !order) return;
  try {
    await runAction(driver, order.id);
  } catch (error) {
    const isExpected = error instanceof RuleError || WRITE_ERROR_PATTERN.test(String(error));
    if (!isExpected) throw error;
  }
}
