import type { Locator, Page } from '@playwright/test';
import times from 'lodash/times';

import { getNavigateButton, getStop } from './routePage';
import { expect, test } from './support/fixtures';
import { buildOrder, buildOrders } from './support/orders';
import { signIn } from './support/signIn';

const STOP_COUNT = 30;

async function getTop(locator: Locator): Promise<number> {
  return Math.round((await locator.boundingBox())!.y);
}

/** Scrolls down until the list renders the row, then as far as puts the row at the top. */
async function scrollToStop(page: Page, customerName: string): Promise<void> {
  const stop = getStop(page, customerName);
  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await stop.count()).toBe(1);
  }).toPass({ intervals: [100] });
  // Hovering waits for the row to stop moving.
  await stop.hover();
  await stop.evaluate((row) => row.scrollIntoView());
  await stop.hover();
}

test.beforeEach(async ({ page, dispatch, driver }) => {
  const orders = buildOrders(
    times(STOP_COUNT, (index) => ({ customerName: `Customer ${index + 1}` })),
  );
  await dispatch.createRoute(driver.id, orders);
  await signIn(page, driver);
});

test('the header compacts on scroll and keeps the sync state', async ({ page }) => {
  await scrollToStop(page, 'Customer 12');

  await expect(page.getByRole('heading', { name: '30 stops left' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Synced' }).first()).toBeInViewport();
  await expect(page.getByRole('tablist')).not.toBeInViewport();
});

test('the list keeps its position while an order is open', async ({ page }) => {
  await scrollToStop(page, 'Customer 12');
  const stop = getStop(page, 'Customer 14');
  const top = await getTop(stop);

  await stop.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await stop.hover();
  expect(await getTop(stop)).toBe(top);
});

test('the rows stay still when dispatch adds a stop above them', async ({
  page,
  dispatch,
  driver,
}) => {
  await scrollToStop(page, 'Customer 12');
  const stop = getStop(page, 'Customer 14');
  const top = await getTop(stop);

  const newOrderId = await dispatch.upsertOrder(buildOrder({ orderNumber: '2001' }));
  await dispatch.setRoute(driver.id, [newOrderId, ...(await dispatch.getRoute(driver.id))]);

  await expect(stop).toHaveAccessibleName(/^Stop 15,/);
  await expect.poll(() => getTop(stop)).toBeCloseTo(top, -1);
});

test('the list does not follow its top row when dispatch moves it to the end', async ({
  page,
  dispatch,
  driver,
}) => {
  await scrollToStop(page, 'Customer 12');
  const stop = getStop(page, 'Customer 14');
  const top = await getTop(stop);
  const orderIds = await dispatch.getRoute(driver.id);

  await dispatch.setRoute(driver.id, [...orderIds.toSpliced(11, 1), orderIds[11]!]);

  await expect(stop).toHaveAccessibleName(/^Stop 13,/);
  await expect.poll(() => getTop(stop)).toBeCloseTo(top, -1);
});

test('an outcome far down the list returns to the next stop', async ({ page }) => {
  await scrollToStop(page, 'Customer 12');
  await getStop(page, 'Customer 14').click();

  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Complete/ })
    .click();

  await expect(getNavigateButton(page, 'Customer 1')).toBeInViewport({ ratio: 1 });
});

test('skipping keeps the next stop’s Navigate button in view on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });

  for (const nextName of ['Customer 2', 'Customer 3', 'Customer 4']) {
    // The app takes two quick presses for a double tap.
    await page.getByRole('button', { name: 'Skip for now' }).click({ delay: 400 });

    await expect(getStop(page, nextName)).toContainText('Next stop');
    await expect(getNavigateButton(page, nextName)).toBeInViewport({ ratio: 1 });
  }
});

test('the floating banner does not cover the last row', async ({ page }) => {
  await getNavigateButton(page, 'Customer 1').click();
  const bannerTop = await getTop(page.getByRole('button', { name: 'Arrived?' }));

  await scrollToStop(page, 'Customer 30');

  const lastRow = (await getStop(page, 'Customer 30').boundingBox())!;
  expect(lastRow.y + lastRow.height).toBeLessThan(bannerTop);
});
