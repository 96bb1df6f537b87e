import { screen } from '@testing-library/react-native';

import { completeOrder, markUndeliverable, removeFromRoute } from '@/actions/outcomes';

import { runInAct } from '../../support/renderApp';
import { getButton, ORDER_ID, renderOrder } from './renderOrder';

const COMPLETED = { prepare: (app) => completeOrder(app.driver, ORDER_ID) };

test('a complete order shows when it was completed', async () => {
  await renderOrder({}, COMPLETED);

  expect(screen.getByText('Delivery complete')).toBeOnTheScreen();
  expect(screen.getByText('10:00 AM')).toBeOnTheScreen();
});

test('an undeliverable order shows its reason', async () => {
  const prepare = (app) => markUndeliverable(app.driver, ORDER_ID, 'Damaged', 'Cracked leg');

  await renderOrder({}, { prepare });

  expect(screen.getByText('Damaged: Cracked leg')).toBeOnTheScreen();
});

test('an order that the driver removed says so', async () => {
  await renderOrder({}, { prepare: (app) => removeFromRoute(app.driver, ORDER_ID) });

  expect(screen.getByText('You removed this order')).toBeOnTheScreen();
});

test.each(['Clock in', 'Capture signature', 'Send “on our way”', 'Unable to deliver', 'Complete'])(
  '%s is disabled with its reason on a complete order',
  async (name) => {
    const { pressButton } = await renderOrder({}, COMPLETED);

    await pressButton(name);

    expect(getButton(name)).toBeDisabled();
    expect(screen.getByText('This order is already complete')).toBeOnTheScreen();
  },
);

test('a complete order cannot be skipped or removed', async () => {
  const { pressButton } = await renderOrder({}, COMPLETED);

  await pressButton('More actions');

  expect(getButton('Skip for now')).toBeDisabled();
  expect(getButton('Remove from route')).toBeDisabled();
});

test('a complete order still takes notes, photos and an email', async () => {
  await renderOrder({}, COMPLETED);

  expect(getButton('Add note')).toBeEnabled();
  expect(getButton('Add photo')).toBeEnabled();
  expect(getButton('Email PDF')).toBeEnabled();
});

test('a removal by dispatch is explained on the open order and blocks its delivery', async () => {
  const { app } = await renderOrder();

  await runInAct(() => app.server.unassignOrder(ORDER_ID));

  expect(screen.getByText(/^Dispatch took this order off your route/)).toBeOnTheScreen();
  expect(getButton('Navigate')).toBeDisabled();
  expect(getButton('Complete')).toBeDisabled();
});
