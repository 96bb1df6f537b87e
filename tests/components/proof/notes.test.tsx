import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { OTHER_DRIVER_ID, START_TIME } from '../../support/builders';
import { runInAct } from '../../support/renderApp';
import { getButton, goOffline, ORDER_ID, renderOrder, SAVE_ERROR } from '../order/renderOrder';

async function draftNote(text, options = {}) {
  const view = await renderOrder({}, options);
  await view.pressButton('Add note');
  await view.user.paste(screen.getByLabelText('Note'), text);
  return view;
}

test('a saved note appears on the order and reaches the server', async () => {
  const { pressButton, getServerOrder } = await draftNote(' Left at the side door ');

  await pressButton('Save');

  expect(screen.getByText('Left at the side door')).toBeOnTheScreen();
  expect(getServerOrder().notes).toMatchObject([{ text: 'Left at the side door' }]);
});

test('a blank note cannot be saved', async () => {
  await draftNote('  \n ');

  expect(getButton('Save')).toBeDisabled();
});

test('a note of 1001 characters cannot be saved', async () => {
  await draftNote('x'.repeat(1001));

  expect(screen.getByRole('alert')).toHaveTextContent('Keep the note to 1000 characters');
  expect(getButton('Save')).toBeDisabled();
});

test('a note saved offline is marked until it is sent', async () => {
  const { app, pressButton } = await draftNote('Dog in yard', { prepare: goOffline });

  await pressButton('Save');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

  await runInAct(() => app.setPhoneState({ isOnline: true }));
  expect(screen.queryByText('Not sent yet')).toBeNull();
});

test('a note that the server refuses stays visible as failed', async () => {
  const { app, pressButton } = await draftNote('Dog in yard');
  app.server.setMode('refusing', 'POST /ops');

  await pressButton('Save');

  expect(screen.getByText('Dog in yard')).toBeOnTheScreen();
  expect(screen.getByText('Failed to send')).toBeOnTheScreen();
  expect(screen.getByText('1 update didn’t reach dispatch')).toBeOnTheScreen();
});

test('a failed write shows its error and keeps the text', async () => {
  const { app, pressButton } = await draftNote('Dog in yard');
  app.phone.storage.failWrites();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dog in yard');
});

test('closing a draft asks first', async () => {
  const { pressButton } = await draftNote('Dog in yard');

  await pressButton('Close');

  expect(screen.getByText('Discard this note?')).toBeOnTheScreen();
});

test('leaving the order with a draft asks first', async () => {
  await draftNote('Dog in yard');

  await runInAct(() => router.back());

  expect(screen.getByText('Discard this note?')).toBeOnTheScreen();
});

test('a draft can be saved after dispatch removes the order', async () => {
  const { app, pressButton, getServerOrder } = await draftNote('Dog in yard');
  await runInAct(() => app.server.unassignOrder(ORDER_ID));

  await pressButton('Save');

  expect(getServerOrder().notes).toMatchObject([{ text: 'Dog in yard' }]);
});

test("another driver's note is marked as theirs", async () => {
  const note = { id: 'note-1', orderId: ORDER_ID, text: 'Nobody home', createdAt: START_TIME };

  await renderOrder({ notes: [{ ...note, driverId: OTHER_DRIVER_ID }] });

  expect(screen.getByText('10:00 AM · Another driver')).toBeOnTheScreen();
});
