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
