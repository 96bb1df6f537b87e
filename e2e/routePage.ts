import type { Locator, Page } from '@playwright/test';

import { buildOrders } from './support/orders';

/** Sam (On Truck), Priya (Ready) and Tomás (Ready), at latitudes 41.1, 41.2 and 41.3. */
export const THREE_ORDERS = buildOrders([
  { customerName: 'Sam Rivera', status: 'OnTruck', address: { lat: 41.1, lng: -73 } },
  { customerName: 'Priya Nair', address: { lat: 41.2, lng: -73 } },
  { customerName: 'Tomás Ferreira', address: { lat: 41.3, lng: -73 } },
]);

export function getStops(page: Page): Locator {
  return page.getByRole('button', { name: /^Stop \d+,/ });
}

export function getStop(page: Page, customerName: string): Locator {
  return getStops(page).filter({ has: page.getByText(customerName, { exact: true }) });
}

export function getNavigateButton(page: Page, customerName: string): Locator {
  return page.getByRole('button', { name: `Navigate to ${customerName}`, exact: true });
}

/** Lists the customer of each rendered row by position, because recycled rows keep no DOM order. */
export function listStopNames(page: Page): Promise<string[]> {
  return getStops(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.ariaLabel!.split(', ')[1]!),
  );
}
