import { expect, test } from '../support/fixtures';
import { buildOrder, buildOrders } from '../support/orders';
import { signIn } from '../support/signIn';
import { getButton, openOrder } from './orderScreen';

test('acceptance check 7: Other needs text before the order becomes Undeliverable', async ({
  page,
  dispatch,
  driver,
}) => {
  const orderId = await dispatch.addStop(driver.id, buildOrder());
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');
  await getButton(page, 'Unable to deliver').click();

  await page.getByRole('combobox', { name: 'Reason' }).selectOption('Other');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByLabel('What happened').fill('The bridge is closed');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => dispatch.getOrder(orderId))
    .toMatchObject({
      status: 'Undeliverable',
      outcomes: [{ reasonCode: 'Other', reasonText: 'The bridge is closed' }],
    });
});

test('acceptance check 11: a removed order leaves the list and is unassigned', async ({
  page,
  dispatch,
  driver,
}) => {
  const orders = buildOrders([{ customerName: 'Sam Rivera' }, { customerName: 'Priya Nair' }]);
  const [orderId] = await dispatch.createRoute(driver.id, orders);
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Remove from route').click();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, /^Stop \d+, /)).toHaveText([/Priya Nair/]);
  await expect
    .poll(() => dispatch.getOrder(orderId!))
    .toMatchObject({ status: 'Removed', assignedDriverId: null });
});
