import { screen } from '@testing-library/react-native';

import { clockIn } from '@/actions/clock';

import { buildServerOrder } from '../../support/builders';
import { runInAct } from '../../support/renderApp';
import { advanceTime } from '../../support/testApp';
import { getButton, renderOrder, SAVE_ERROR } from './renderOrder';

const OTHER_ORDER = buildServerOrder({ sequence: 2, customerName: 'Priya Nair' });
const CLOCKED_IN_ELSEWHERE = {
  otherOrders: [OTHER_ORDER],
  prepare: (app) => clockIn(app.driver, OTHER_ORDER.id),
};

test('time on site runs while clocked in', async () => {
  const { pressButton } = await renderOrder();

  await pressButton('Clock in');
  await runInAct(() => advanceTime(125_000));

  expect(screen.getByText('0:02')).toBeOnTheScreen();
});

test('time on site stops at Clock out', async () => {
  const { pressButton } = await renderOrder();
  await pressButton('Clock in');
  await runInAct(() => advanceTime(65_000));

  await pressButton('Clock out');
  await runInAct(() => advanceTime(120_000));

  expect(screen.getByText('0:01')).toBeOnTheScreen();
});

test('the history lists the clock events in order', async () => {
  const { pressButton } = await renderOrder();

  await pressButton('Clock in');
  await runInAct(() => advanceTime(1000));
  await pressButton('Clock out');

  const [firstEvent, secondEvent] = screen.getAllByText(/^Clocked (in|out)$/);
  expect(firstEvent).toHaveTextContent('Clocked in');
  expect(secondEvent).toHaveTextContent('Clocked out');
});

test('a double tap on Clock in does not clock out', async () => {
  const { pressButton, getServerOrder } = await renderOrder();

  await pressButton('Clock in');
  await pressButton('Clock out');

  expect(getServerOrder().clockEvents).toMatchObject([{ type: 'In' }]);
});

test('clocking in to a second order asks before it changes anything', async () => {
  const { pressButton, getServerOrder } = await renderOrder({}, CLOCKED_IN_ELSEWHERE);

  await pressButton('Clock in');

  expect(screen.getByText('Clock out of Priya Nair first?')).toBeOnTheScreen();
  expect(getServerOrder().clockEvents).toEqual([]);
});

test('one confirmation moves the clock to the second order', async () => {
  const { app, pressButton, getServerOrder } = await renderOrder({}, CLOCKED_IN_ELSEWHERE);

  await pressButton('Clock in');
  await pressButton('Clock out and in');

  const otherOrder = app.server.getOrder(OTHER_ORDER.id);
  expect(otherOrder.clockEvents).toMatchObject([{ type: 'In' }, { type: 'Out' }]);
  expect(getServerOrder().clockEvents).toMatchObject([{ type: 'In' }]);
});

test('a failed write shows its error and leaves the clock stopped', async () => {
  const { app, pressButton } = await renderOrder();
  app.phone.storage.failWrites();

  await pressButton('Clock in');

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(getButton('Clock in')).toBeEnabled();
});
