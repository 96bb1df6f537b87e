import { completeOrder } from '@/actions/outcomes';
import { discardOp, retryAllOps } from '@/actions/syncQueue';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { selectPendingOpCount, selectSyncStatus } from '@/store/selectors';

import { buildRoute, START_TIME } from '../support/builders';
import { listServerNotes, listStopNumbers, saveNote, savePhoto } from '../support/driverWork';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

const orders = buildRoute({}, {});
const [order, otherOrder] = orders;

async function startWithExhaustedPhoto() {
  const app = await startApp({ orders });
  app.server.setMode('serverError', 'POST /media');
  await savePhoto(app, order.id);
  await advanceTime(254 * SECOND_MS);
  return app;
}

async function startWithRejectedNote() {
  const app = await startApp({ orders });
  app.server.setModeOnce('refusing', 'POST /ops');
  await saveNote(app, order.id, 'Rejected');
  return app;
}

describe('offline work', () => {
  test('a note that is queued before the app is killed arrives once', async () => {
    const app = await startApp({ orders });
    await app.setPhoneState({ isOnline: false });
    await saveNote(app, order.id, 'Side gate');

    await app.restart();
    await app.setPhoneState({ isOnline: true });

    expect(listServerNotes(app, order.id)).toEqual(['Side gate']);
  });

  test('an outcome is recorded at the time of the tap', async () => {
    const app = await startApp({ orders });
    await app.setPhoneState({ isOnline: false });
    await completeOrder(app.driver, order.id);

    await advanceTime(40 * MINUTE_MS);
    await app.setPhoneState({ isOnline: true });

    expect(app.server.getOrder(order.id).outcomes).toMatchObject([{ at: START_TIME }]);
  });

  test('ops arrive in the order that they were saved', async () => {
    const app = await startApp({ orders });
    await app.setPhoneState({ isOnline: false });
    await savePhoto(app, order.id);
    await saveNote(app, otherOrder.id);
    await completeOrder(app.driver, order.id);

    await app.setPhoneState({ isOnline: true });

    expect(app.server.appliedOps.map((op) => op.kind)).toEqual(['photo', 'note', 'outcome']);
  });

  test('time offline counts no attempt', async () => {
    const app = await startApp({ orders });
    await app.setPhoneState({ isOnline: false });
    await saveNote(app, order.id);

    await advanceTime(10 * MINUTE_MS);

    expect(app.getState().ops).toMatchObject([{ state: 'Pending', attempts: 0 }]);
  });

  test('a photo uploads after the OS has cleared the cache', async () => {
    const app = await startApp({ orders });
    await app.setPhoneState({ isOnline: false });
    await savePhoto(app, order.id);

    app.phone.mediaFiles.cacheFiles.clear();
    await app.setPhoneState({ isOnline: true });

    expect(app.server.getOrder(order.id).photos).toHaveLength(1);
  });
});

describe('transient failures', () => {
  test('a Complete whose response is lost is retried and recorded once', async () => {
    const app = await startApp({ orders });
    app.server.setModeOnce('lostResponse', 'POST /ops');

    await completeOrder(app.driver, order.id);
    await advanceTime(2 * SECOND_MS);

    expect(app.server.getOrder(order.id).outcomes).toHaveLength(1);
    expect(selectSyncStatus(app.getState())).toBe('synced');
  });

  test('the delay doubles from 2 s, and is 300 s after the eighth attempt', async () => {
    const app = await startApp({ orders });
    app.server.setMode('serverError', 'POST /ops');

    await saveNote(app, order.id);
    await advanceTime(15 * MINUTE_MS);

    const attemptSeconds = app.server
      .listRequests('POST /ops')
      .map(({ timeMs }) => (timeMs - Date.parse(START_TIME)) / SECOND_MS);
    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 554, 854]);
  });

  test('everything arrives without a tap after an hour of status 500', async () => {
    const app = await startApp({ orders });
    app.server.setMode('serverError');
    await savePhoto(app, order.id);
    await completeOrder(app.driver, order.id);
    await saveNote(app, otherOrder.id);
    await advanceTime(HOUR_MS);

    app.server.setMode('online');
    await advanceTime(5 * MINUTE_MS);

    expect(app.server.appliedOps).toHaveLength(3);
    expect(selectSyncStatus(app.getState())).toBe('synced');
  });

  test('a reconnect skips the backoff', async () => {
    const app = await startApp({ orders });
    app.server.setModeOnce('serverError', 'POST /ops');
    await saveNote(app, order.id, 'Side gate');

    await app.setPhoneState({ isOnline: false });
    await app.setPhoneState({ isOnline: true });

    expect(listServerNotes(app, order.id)).toEqual(['Side gate']);
  });

  test('setting the clock back does not delay a retry', async () => {
    const app = await startApp({ orders });
    app.server.setModeOnce('serverError', 'POST /ops');
    await saveNote(app, order.id, 'Side gate');

    jest.setSystemTime(Date.now() - HOUR_MS);
    await advanceTime(2 * SECOND_MS);

    expect(listServerNotes(app, order.id)).toEqual(['Side gate']);
  });

  test('an uploaded file is not uploaded again after a restart', async () => {
    const app = await startApp({ orders });
    app.server.setModeOnce('serverError', 'POST /ops');
    await savePhoto(app, order.id);

    await app.restart();

    expect(app.server.getOrder(order.id).photos).toHaveLength(1);
    expect(app.server.listRequests('POST /media')).toHaveLength(1);
  });
});

describe('an exhausted op', () => {
  test('shows as failed after 8 attempts', async () => {
    const app = await startWithExhaustedPhoto();

    expect(app.getState().ops).toMatchObject([{ attempts: 8, lastError: 'server_error' }]);
    expect(selectSyncStatus(app.getState())).toBe('failed');
  });

  test('blocks the later ops of its order', async () => {
    const app = await startWithExhaustedPhoto();

    await saveNote(app, order.id);

    expect(listServerNotes(app, order.id)).toEqual([]);
  });

  test('does not block another order', async () => {
    const app = await startWithExhaustedPhoto();

    await saveNote(app, otherOrder.id, 'Side gate');

    expect(listServerNotes(app, otherOrder.id)).toEqual(['Side gate']);
  });

  test('is attempted when the app enters the foreground', async () => {
    const app = await startWithExhaustedPhoto();
    await app.setPhoneState({ isForeground: false });
    app.server.setMode('online');

    await app.setPhoneState({ isForeground: true });

    expect(app.server.getOrder(order.id).photos).toHaveLength(1);
  });
});

describe('a rejected op', () => {
  test('is not retried', async () => {
    const app = await startWithRejectedNote();

    await advanceTime(10 * MINUTE_MS);

    expect(app.getState().ops).toMatchObject([{ attempts: 1, lastError: 'validation_error' }]);
  });

  test('does not block the later ops of its order', async () => {
    const app = await startWithRejectedNote();

    await saveNote(app, order.id, 'Later');

    expect(listServerNotes(app, order.id)).toEqual(['Later']);
  });

  test('stays visible when it is a note', async () => {
    const app = await startWithRejectedNote();

    const { notes } = app.getState().orders[order.id];
    expect(notes).toMatchObject([{ text: 'Rejected', sendState: 'failed' }]);
  });

  test('stops affecting the route when it is an outcome', async () => {
    const app = await startApp({ orders });
    app.server.setModeOnce('refusing', 'POST /ops');

    await completeOrder(app.driver, order.id);
    await flushPromises();

    expect(listStopNumbers(app)).toEqual(['1001', '1002']);
  });

  test('is sent again by Retry all', async () => {
    const app = await startWithRejectedNote();

    await retryAllOps(app.driver);
    await flushPromises();

    expect(listServerNotes(app, order.id)).toEqual(['Rejected']);
  });

  test('is deleted by Discard', async () => {
    const app = await startWithRejectedNote();

    await discardOp(app.driver, app.getState().ops[0].id);

    expect(app.getState().ops).toEqual([]);
  });
});

test('Discard leaves a pending op in the queue', async () => {
  const app = await startApp({ orders });
  await app.setPhoneState({ isOnline: false });
  await saveNote(app, order.id);

  await discardOp(app.driver, app.getState().ops[0].id);

  expect(selectPendingOpCount(app.getState())).toBe(1);
});

test('a photo whose file is missing fails with that reason', async () => {
  const app = await startApp({ orders });
  await app.setPhoneState({ isOnline: false });
  await savePhoto(app, order.id);

  app.phone.mediaFiles.storedFiles.clear();
  await app.setPhoneState({ isOnline: true });

  expect(app.getState().ops).toMatchObject([{ lastError: 'media_file_missing' }]);
});
