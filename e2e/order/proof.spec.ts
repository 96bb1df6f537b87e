import { expect, test } from '../support/fixtures';
import { buildOrder, buildOrders } from '../support/orders';
import { signIn, waitUntilSynced } from '../support/signIn';
import {
  captureSignature,
  completeOrder,
  draftNote,
  getButton,
  getVisibleText,
  openOrder,
  takePhotos,
} from './orderScreen';

test('acceptance check 4: clocking in to a second order asks to clock out of the first', async ({
  page,
  dispatch,
  driver,
}) => {
  const orders = buildOrders([{ customerName: 'Sam Rivera' }, { customerName: 'Priya Nair' }]);
  const [firstOrderId, secondOrderId] = await dispatch.createRoute(driver.id, orders);
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');
  await getButton(page, 'Clock in').click();
  await getButton(page, 'Back').click();
  await openOrder(page, 'Priya Nair');

  await getButton(page, 'Clock in').click();
  await expect(page.getByRole('dialog')).toContainText('Clock out of Sam Rivera first?');
  await getButton(page, 'Clock out and in').click();

  await expect
    .poll(() => dispatch.getOrder(secondOrderId!))
    .toMatchObject({ clockEvents: [{ type: 'In' }] });
  expect(await dispatch.getOrder(firstOrderId!)).toMatchObject({
    clockEvents: [{ type: 'In' }, { type: 'Out' }],
  });
});

test('acceptance check 5: a signature clocks out and leaves the order OnTruck', async ({
  page,
  dispatch,
  driver,
}) => {
  const orderId = await dispatch.addStop(driver.id, buildOrder({ status: 'OnTruck' }));
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');
  await getButton(page, 'Clock in').click();

  await captureSignature(page, 'Sam Rivera');

  await expect
    .poll(() => dispatch.getOrder(orderId))
    .toMatchObject({
      status: 'OnTruck',
      signatures: [{ signerName: 'Sam Rivera' }],
      clockEvents: [
        { type: 'In', source: 'Manual' },
        { type: 'Out', source: 'Signature' },
      ],
    });
});

test('acceptance check 6: a note, two photos and Complete are sent on reconnect', async ({
  page,
  dispatch,
  driver,
  network,
}) => {
  const orderId = await dispatch.addStop(driver.id, buildOrder({ status: 'OnTruck' }));
  await signIn(page, driver);
  await network.goOffline();
  await openOrder(page, 'Sam Rivera');

  await draftNote(page, 'Left at the side door');
  await getButton(page, 'Save').click();
  await takePhotos(page, 2);
  await completeOrder(page);
  await expect(getButton(page, 'Offline · 4 pending')).toBeVisible();
  await network.goOnline();
  await waitUntilSynced(page);

  expect(await dispatch.getOrder(orderId)).toMatchObject({
    status: 'Complete',
    notes: [{ text: 'Left at the side door' }],
    photos: [{ driverId: driver.id }, { driverId: driver.id }],
    outcomes: [{ type: 'Complete' }],
  });
});

test('a note in progress is saved after dispatch removes the order', async ({
  page,
  dispatch,
  driver,
}) => {
  const orderId = await dispatch.addStop(driver.id, buildOrder());
  await signIn(page, driver);
  await openOrder(page, 'Sam Rivera');
  await draftNote(page, 'Already unloaded');
  await dispatch.unassignOrder(orderId);
  await getVisibleText(page, /^Dispatch took this order off your route/).waitFor();

  await getButton(page, 'Save').click();

  await expect
    .poll(() => dispatch.getOrder(orderId))
    .toMatchObject({ assignedDriverId: null, notes: [{ text: 'Already unloaded' }] });
});
