import { getStop, listStopNames, THREE_ORDERS } from './routePage';
import { createTestDriver } from './support/accounts';
import { expect, test } from './support/fixtures';
import { buildOrder } from './support/orders';
import { signIn } from './support/signIn';

const NEW_ORDER = buildOrder({ orderNumber: '2001', customerName: 'Ada Boone' });

test.beforeEach(async ({ page, dispatch, driver }) => {
  await dispatch.createRoute(driver.id, THREE_ORDERS);
  await signIn(page, driver);
});

test('acceptance check 2: an order assigned with sequence 1 notifies and shows at the top', async ({
  page,
  dispatch,
  driver,
}) => {
  await dispatch.addStop(driver.id, NEW_ORDER, 1);

  await expect(page.getByRole('alert')).toContainText('New order assigned', { timeout: 10_000 });
  await expect(getStop(page, 'Ada Boone')).toBeInViewport({ ratio: 1 });
  await expect(getStop(page, 'Ada Boone')).toContainText('Ready');
  await expect
    .poll(() => listStopNames(page))
    .toEqual(['Ada Boone', 'Sam Rivera', 'Priya Nair', 'Tomás Ferreira']);
});

test('a reorder rearranges the rows and shows one notice', async ({ page, dispatch, driver }) => {
  const orderIds = await dispatch.getRoute(driver.id);

  await dispatch.setRoute(driver.id, orderIds.toReversed());

  await expect(page.getByRole('alert')).toContainText('Route order changed');
  await expect
    .poll(() => listStopNames(page))
    .toEqual(['Tomás Ferreira', 'Priya Nair', 'Sam Rivera']);
});

test('an order reassigned to another driver leaves the route', async ({
  page,
  dispatch,
  driver,
}) => {
  const otherDriver = await createTestDriver(dispatch);
  const orderIds = await dispatch.getRoute(driver.id);

  await dispatch.assignOrder(orderIds[1]!, otherDriver.id);

  await expect(page.getByRole('alert')).toContainText('Removed from your queue');
  await expect.poll(() => listStopNames(page)).toEqual(['Sam Rivera', 'Tomás Ferreira']);
});

test('a change made while the socket is down arrives when it reconnects', async ({
  page,
  dispatch,
  driver,
  network,
}) => {
  network.blockServer();
  await dispatch.addStop(driver.id, NEW_ORDER, 1);

  network.unblockServer();

  await expect(page.getByRole('alert')).toContainText('New order assigned', { timeout: 30_000 });
  await expect(getStop(page, 'Ada Boone')).toBeVisible();
});
