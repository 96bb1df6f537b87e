import { getNavigateButton, getStops, listStopNames, THREE_ORDERS } from './routePage';
import { expect, test } from './support/fixtures';
import { buildOrder } from './support/orders';
import { presetPhoneState } from './support/phone';
import { signIn } from './support/signIn';

test('acceptance check 1: a driver with no assignments sees an empty, synced route', async ({
  page,
  driver,
}) => {
  await signIn(page, driver);

  await expect(page.getByText('No orders assigned')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Synced' })).toBeVisible();
});

test('acceptance check 3: On Truck shows exactly the one order on the truck', async ({
  page,
  dispatch,
  driver,
}) => {
  await dispatch.createRoute(driver.id, THREE_ORDERS);
  await signIn(page, driver);
  await expect(getStops(page)).toHaveCount(3);

  await page.getByRole('tab', { name: 'On Truck, 1' }).click();

  await expect.poll(() => listStopNames(page)).toEqual(['Sam Rivera']);
});

test('search ignores case and accents', async ({ page, dispatch, driver }) => {
  await dispatch.createRoute(driver.id, THREE_ORDERS);
  await signIn(page, driver);

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search stops').pressSequentially('TOMAS');

  await expect.poll(() => listStopNames(page)).toEqual(['Tomás Ferreira']);
});

test('a stored session opens the route offline', async ({ page, dispatch, driver, network }) => {
  await dispatch.createRoute(driver.id, THREE_ORDERS);
  await signIn(page, driver);

  await network.goOffline();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Offline · 0 pending' })).toBeVisible();
  await expect
    .poll(() => listStopNames(page))
    .toEqual(['Sam Rivera', 'Priya Nair', 'Tomás Ferreira']);
});

test('a 320×568 screen shows Navigate under a banner, a long address and a note', async ({
  page,
  dispatch,
  driver,
}) => {
  const order = buildOrder({
    address: {
      line1: '11850 Old North Colebrook Turnpike Extension',
      line2: 'Carriage House, second floor',
    },
    dispatchNotes: 'Two-person carry. The stairs turn sharply, so take the legs off first.',
  });
  await dispatch.createRoute(driver.id, [order]);
  await page.setViewportSize({ width: 320, height: 568 });
  await presetPhoneState(page, { locationPromptResult: 'denied' });
  await signIn(page, driver);

  await page.getByRole('switch', { name: 'Go on the clock' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Location not allowed')).toBeVisible();
  await expect(getNavigateButton(page, 'Sam Rivera')).toBeInViewport({ ratio: 1 });
});
