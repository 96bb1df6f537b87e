import type { Page } from '@playwright/test';

import { getNavigateButton, getStop, THREE_ORDERS } from './routePage';
import { expect, test } from './support/fixtures';
import { getLastOpenedUrl, getPhoneState, setPhoneState } from './support/phone';
import { signIn } from './support/signIn';

const SAM_URL = 'https://maps.apple.com/directions?destination=41.1,-73&mode=driving&start=1';
const PRIYA_URL = 'https://maps.apple.com/directions?destination=41.2,-73&mode=driving&start=1';

async function swipeStop(page: Page, customerName: string, distanceX: number): Promise<void> {
  const stop = getStop(page, customerName);
  await stop.hover();
  const { x, y, width, height } = (await stop.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ page, dispatch, driver }) => {
  await dispatch.createRoute(driver.id, THREE_ORDERS);
  await signIn(page, driver);
});

test('one tap on the Next stop card starts directions', async ({ page }) => {
  await getNavigateButton(page, 'Sam Rivera').click();

  await expect.poll(() => getLastOpenedUrl(page)).toBe(SAM_URL);
});

test('one tap on a row starts directions offline', async ({ page, network }) => {
  await network.goOffline();

  await getNavigateButton(page, 'Priya Nair').click();

  await expect.poll(() => getLastOpenedUrl(page)).toBe(PRIYA_URL);
});

for (const [direction, distanceX] of Object.entries({ left: -150, right: 150 })) {
  test(`a swipe to the ${direction} starts directions without opening the order`, async ({
    page,
  }) => {
    await swipeStop(page, 'Priya Nair', distanceX);

    await expect.poll(() => getPhoneState(page)).toMatchObject({ openedUrls: [PRIYA_URL] });
    await expect(page).toHaveURL('/');
  });
}

test('a short swipe starts nothing and leaves the row usable', async ({ page }) => {
  await swipeStop(page, 'Priya Nair', 40);

  // The row ignores presses until it has sprung back.
  await expect(async () => {
    await getStop(page, 'Priya Nair').click();
    await expect(page).toHaveURL(/\/order\//, { timeout: 2000 });
  }).toPass();

  expect(await getPhoneState(page)).toMatchObject({ openedUrls: [] });
});

test('removing the stop being driven to warns and offers the next one', async ({
  page,
  dispatch,
  driver,
}) => {
  const [firstOrderId] = await dispatch.getRoute(driver.id);
  await getNavigateButton(page, 'Sam Rivera').click();
  await expect(page.getByText('Arrived?')).toBeVisible();
  await setPhoneState(page, { isForeground: false });

  await dispatch.unassignOrder(firstOrderId!);
  await setPhoneState(page, { isForeground: true });
  await page.getByRole('button', { name: 'Go to next stop' }).click();

  await expect.poll(() => getLastOpenedUrl(page)).toBe(PRIYA_URL);
});
