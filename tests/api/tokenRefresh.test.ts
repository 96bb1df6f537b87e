import { SECOND_MS } from '@/lib/time';

import { buildServerOrder } from '../support/builders';
import { listServerNotes, saveNote } from '../support/driverWork';
import { advanceTime, startApp } from '../support/testApp';

const order = buildServerOrder();

async function startWithExpiredToken() {
  const app = await startApp({ orders: [order] });
  app.server.expireAccessTokens();
  return app;
}

test('a request with an expired token is repeated with a new one', async () => {
  const app = await startWithExpiredToken();

  await saveNote(app, order.id, 'Side gate');

  expect(listServerNotes(app, order.id)).toEqual(['Side gate']);
});

test('concurrent requests share one refresh', async () => {
  const app = await startWithExpiredToken();
  await app.setPhoneState({ isOnline: false });
  await saveNote(app, order.id);

  await app.setPhoneState({ isOnline: true });

  expect(app.server.listRequests().filter(({ status }) => status === 401)).toHaveLength(2);
  expect(app.server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('the refreshed token is used after a restart', async () => {
  const app = await startWithExpiredToken();
  await saveNote(app, order.id);

  await app.restart();

  expect(app.server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test.each(['lostRequest', 'lostResponse', 'serverError', 'captivePortal', 'refusing'])(
  'a refresh in mode %s leaves the driver signed in and the op pending',
  async (mode) => {
    const app = await startWithExpiredToken();
    app.server.setMode(mode, 'POST /auth/refresh');

    await saveNote(app, order.id);
    await advanceTime(20 * SECOND_MS);

    expect(app.getSessionState().status).toBe('signedIn');
    expect(app.getState().ops).toMatchObject([{ state: 'Pending' }]);
  },
);

test('a refused refresh signs the driver out', async () => {
  const app = await startApp({ orders: [order] });
  app.server.revokeSessions();

  await saveNote(app, order.id);

  expect(app.getSessionState()).toEqual({ status: 'signedOut', hasExpired: true });
});

test('the queue of an expired session is sent after the next sign-in', async () => {
  const app = await startApp({ orders: [order] });
  app.server.revokeSessions();
  await saveNote(app, order.id, 'Side gate');

  await app.signIn();

  expect(listServerNotes(app, order.id)).toEqual(['Side gate']);
});
