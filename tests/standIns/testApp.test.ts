import { sendCustomerMessage } from '@/actions/customerContact';
import { addPhoto } from '@/actions/media';
import { addNote } from '@/actions/notes';
import { postCustomerMessage } from '@/api/messages';
import { MINUTE_MS } from '@/lib/time';

import { buildServerOrder, START_TIME } from '../support/builders';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

const order = buildServerOrder();
const note = { id: 'note-1', orderId: order.id, text: 'Side gate' };

test('a killed process writes nothing more to the phone', async () => {
  const app = await startApp({ orders: [order] });

  const pendingNote = addNote(app.driver, note);
  app.kill();

  await expect(pendingNote).rejects.toThrow('The app process was killed');
  await app.restart();
  expect(app.getState().ops).toEqual([]);
});

test('a killed process leaves no timer', async () => {
  const app = await startApp();

  app.kill();

  expect(jest.getTimerCount()).toBe(0);
});

test('the fake server receives the bytes of a photo', async () => {
  const app = await startApp({ orders: [order] });
  const uri = app.phone.mediaFiles.createCacheFile('photo', Uint8Array.of(1, 2, 3));

  await addPhoto(app.driver, { id: 'photo-1', orderId: order.id, uri });
  await flushPromises();

  expect([...app.server.uploads.values()]).toMatchObject([
    { contentType: 'image/jpeg', bytes: Uint8Array.of(1, 2, 3) },
  ]);
});

test('the fake server answers a second text with 429 and the seconds remaining', async () => {
  const app = await startApp({ orders: [order] });
  await sendCustomerMessage(app.driver, order.id, 'Sms');
  await advanceTime(5 * MINUTE_MS);

  const payload = { orderId: order.id, channel: 'Sms', requestedAt: START_TIME } as const;

  await expect(postCustomerMessage(app.driver.api, 'text-2', payload)).rejects.toMatchObject({
    status: 429,
    secondsRemaining: 600,
  });
});

test.each([
  ['offline', 0, 'connection_lost', 0],
  ['slow', 4999, null, 1],
  ['refusing', 0, 'validation_error', 0],
  ['serverError', 0, 'server_error', 0],
  ['captivePortal', 0, 'unexpected_response', 0],
  ['lostRequest', 15_000, 'timeout', 0],
  ['lostResponse', 0, 'connection_lost', 1],
] as const)(
  'mode %s after %i ms gives lastError %s and %i stored notes',
  async (mode, elapsedMs, lastError, noteCount) => {
    const app = await startApp({ orders: [order] });
    app.server.setModeOnce(mode, 'POST /ops');

    await addNote(app.driver, note);
    await advanceTime(elapsedMs);

    expect(app.getState().ops).toMatchObject([{ lastError }]);
    expect(app.server.getOrder(order.id).notes).toHaveLength(noteCount);
  },
);
