import { goOffClock, goOnClock, stopSharing } from '@/actions/shift';
import { MINUTE_MS } from '@/lib/time';

import { DRIVER_ID } from '../support/builders';
import { advanceTime, flushPromises, startApp } from '../support/testApp';

async function startOnClock(phone = {}) {
  const app = await startApp({ phone });
  await goOnClock(app.driver);
  await flushPromises();
  return app;
}

function getSharingState(app) {
  const { isTrackingLocation } = app.phone.getState();
  return { ...app.server.getAccount(DRIVER_ID).shift, isTrackingLocation };
}

test('going on the clock starts sharing', async () => {
  const app = await startOnClock();

  expect(getSharingState(app)).toEqual({ onClock: true, sharing: true, isTrackingLocation: true });
});

test('with location denied, the driver is on the clock without sharing', async () => {
  const app = await startOnClock({ locationPromptResult: 'denied' });

  expect(getSharingState(app)).toEqual({
    onClock: true,
    sharing: false,
    isTrackingLocation: false,
  });
});

test('a permission that is revoked later stops sharing', async () => {
  const app = await startOnClock();

  await app.setPhoneState({ isForeground: false, locationAccess: 'denied' });
  await app.setPhoneState({ isForeground: true });

  expect(getSharingState(app)).toEqual({
    onClock: true,
    sharing: false,
    isTrackingLocation: false,
  });
});

test('turning location services off in Quick Settings stops sharing', async () => {
  const app = await startOnClock();

  await app.setPhoneState({ locationAccess: 'servicesOff' });

  expect(getSharingState(app).sharing).toBe(false);
});

describe('while storage writes fail, Stop sharing', () => {
  async function stopSharingWithFailingWrites() {
    const app = await startOnClock();
    const [notification] = app.phone.getState().notifications;
    app.phone.storage.failWrites();
    app.phone.notifications.pressNotification(notification.id, 'stopSharing');
    await flushPromises();
    return app;
  }

  test('takes effect at once', async () => {
    const app = await stopSharingWithFailingWrites();

    expect(getSharingState(app)).toMatchObject({ sharing: false, isTrackingLocation: false });
  });

  test('is stored once writes succeed again', async () => {
    const app = await stopSharingWithFailingWrites();

    app.phone.storage.clearFailures();
    await advanceTime(MINUTE_MS);
    await app.restart();

    expect(app.phone.getState().isTrackingLocation).toBe(false);
  });
});

test('going off the clock stops sharing', async () => {
  const app = await startOnClock();

  await goOffClock(app.driver);
  await flushPromises();

  expect(getSharingState(app)).toEqual({
    onClock: false,
    sharing: false,
    isTrackingLocation: false,
  });
});

test('sharing that was on resumes after a restart', async () => {
  const app = await startOnClock();
  app.phone.setState({ isTrackingLocation: false });

  await app.restart();

  expect(app.phone.getState().isTrackingLocation).toBe(true);
});

test('sharing that was stopped stays off after a restart', async () => {
  const app = await startOnClock();
  await stopSharing(app.driver);

  await app.restart();

  expect(app.phone.getState().isTrackingLocation).toBe(false);
});

test('a shift change is sent again until the server acknowledges it', async () => {
  const app = await startOnClock();
  app.server.setModeOnce('serverError', 'PUT /shift');

  await stopSharing(app.driver);
  await advanceTime(MINUTE_MS);

  expect(getSharingState(app).sharing).toBe(false);
});

test('an acknowledged shift change is never sent again', async () => {
  const app = await startOnClock();
  const requestCount = app.server.listRequests('PUT /shift').length;

  await app.restart();
  await advanceTime(MINUTE_MS);

  expect(app.server.listRequests('PUT /shift')).toHaveLength(requestCount);
});
