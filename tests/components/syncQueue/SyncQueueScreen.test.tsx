import { screen } from '@testing-library/react-native';

import { renderApp, runInAct } from '../../support/renderApp';
import { advanceTime } from '../../support/testApp';
import {
  order,
  renderWithOfflineNote,
  renderWithRejectedNote,
  renderWithUnsentNote,
} from './queuedNotes';

const URL = '/sync-queue';

test('an empty queue shows the empty state and no Retry all', async () => {
  await renderApp({ url: URL });

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry all' })).toBeNull();
});

test('a pending op shows its type, order and attempts', async () => {
  await renderWithOfflineNote(URL);

  expect(screen.getByText('Note')).toBeOnTheScreen();
  expect(screen.getByText('#1001 · Sam Rivera')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('No attempts yet')).toBeOnTheScreen();
});

test('a pending op cannot be discarded', async () => {
  await renderWithOfflineNote(URL);

  expect(screen.queryByRole('button', { name: /Discard/ })).toBeNull();
});

test('Retry all is disabled offline, with the reason', async () => {
  const { user } = await renderWithOfflineNote(URL);

  await user.press(screen.getByRole('button', { name: 'Retry all', disabled: true }));

  expect(screen.getByText('Connect to retry')).toBeOnTheScreen();
});

test('the list empties on reconnect', async () => {
  const { app } = await renderWithOfflineNote(URL);

  await runInAct(() => app.setPhoneState({ isOnline: true }));

  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});

test('an op in flight shows Sending', async () => {
  const { app } = await renderWithOfflineNote(URL);
  app.server.setMode('slow', 'POST /ops');

  await runInAct(() => app.setPhoneState({ isOnline: true }));

  expect(screen.getByText('Sending')).toBeOnTheScreen();
});

test('a rejected op shows Failed with the reason', async () => {
  await renderWithRejectedNote(URL);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('Your company’s server refused it.')).toBeOnTheScreen();
});

test('an op that failed 8 attempts says that it is still retried', async () => {
  await renderWithUnsentNote(URL, (app) => app.server.setMode('serverError', 'POST /ops'));

  await runInAct(() => advanceTime(300_000));

  expect(screen.getByText('8 attempts')).toBeOnTheScreen();
  expect(
    screen.getByText('Your company’s server is having trouble. Curbline keeps trying.'),
  ).toBeOnTheScreen();
});

test('Retry all sends a failed op', async () => {
  const { app, user } = await renderWithRejectedNote(URL);

  await user.press(screen.getByRole('button', { name: 'Retry all' }));

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  expect(app.server.getOrder(order.id).notes).toHaveLength(1);
});

test('a confirmed Discard deletes the op without sending it', async () => {
  const { app, user } = await renderWithRejectedNote(URL);
  await user.press(screen.getByRole('button', { name: 'Discard Note for order 1001' }));

  await user.press(screen.getByRole('button', { name: 'Discard item' }));

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  expect(app.server.getOrder(order.id).notes).toEqual([]);
});

test('a cancelled Discard keeps the op', async () => {
  const { user } = await renderWithRejectedNote(URL);
  await user.press(screen.getByRole('button', { name: 'Discard Note for order 1001' }));

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Left at the side door')).toBeOnTheScreen();
});
