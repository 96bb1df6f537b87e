import type { Notice } from '@/lib/notices';

import type { DriverServices } from './services';

/** Takes a notice that the app has shown out of the waiting list. */
export function removeNotice({ store }: DriverServices, notice: Notice): void {
  store.setStatus({ notices: store.getState().notices.filter((other) => other !== notice) });
}

/** Asks for Order detail when `noticeId` is a stop on the route, and otherwise for Route. */
export function openNotice({ store }: DriverServices, noticeId: string): void {
  const isStop = store.getState().openOrders.some(({ id }) => id === noticeId);
  store.setStatus({
    screenRequest: isStop ? { screen: 'order', orderId: noticeId } : { screen: 'route' },
  });
}

export function clearScreenRequest({ store }: DriverServices): void {
  store.setStatus({ screenRequest: null });
}
