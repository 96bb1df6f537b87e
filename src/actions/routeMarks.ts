import omitBy from 'lodash/omitBy';

import { getWarningNotificationId } from '@/lib/notificationIds';
import type { RouteMarks } from '@/lib/routeMarks';

import type { DriverServices } from './services';

export function updateMarks(
  { store }: DriverServices,
  getChanges: (marks: RouteMarks) => Partial<RouteMarks>,
): Promise<void> {
  return store.updateData(({ marks }) => ({ marks: { ...marks, ...getChanges(marks) } }));
}

/** Clears the order's New or Updated mark and its notification. */
export async function markOrderOpened(driver: DriverServices, orderId: string): Promise<void> {
  if (!(orderId in driver.store.getState().marks.changeMarks)) return;
  await updateMarks(driver, ({ changeMarks }) => ({
    changeMarks: omitBy(changeMarks, (_, id) => id === orderId),
  }));
  await driver.device.notifications.dismissNotification(orderId);
}

export function setStopSkipped(
  driver: DriverServices,
  orderId: string,
  isSkipped: boolean,
): Promise<void> {
  return updateMarks(driver, ({ arrivalOrderId, skippedOrderIds }) => {
    const otherIds = skippedOrderIds.filter((id) => id !== orderId);
    return {
      skippedOrderIds: isSkipped ? [...otherIds, orderId] : otherIds,
      arrivalOrderId: arrivalOrderId === orderId ? null : arrivalOrderId,
    };
  });
}

export function markStopReached(driver: DriverServices, orderId: string): Promise<void> {
  return updateMarks(driver, ({ navigatedOrderIds }) => ({
    navigatedOrderIds: navigatedOrderIds.filter((id) => id !== orderId),
    arrivalOrderId: null,
  }));
}

export function dismissArrivalPrompt(driver: DriverServices): Promise<void> {
  return updateMarks(driver, () => ({ arrivalOrderId: null }));
}

export async function dismissDestinationWarning(
  driver: DriverServices,
  orderId: string,
): Promise<void> {
  await updateMarks(driver, ({ destinationWarnings }) => ({
    destinationWarnings: destinationWarnings.filter((warning) => warning.orderId !== orderId),
  }));
  await driver.device.notifications.dismissNotification(getWarningNotificationId(orderId));
}
