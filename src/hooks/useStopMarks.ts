import { isClockedIn } from '@/lib/clock';
import type { Order } from '@/lib/orders';
import type { ChangeMark } from '@/lib/routeMarks';

import { useDriverState } from './useDriver';

export type StopMark = ChangeMark | 'Clocked in' | 'Skipped';

/** Returns the labels of the badges that a stop carries besides its status. */
export function useStopMarks(order: Order): StopMark[] {
  return useDriverState(({ marks, session }) => {
    const stopMarks: (StopMark | undefined)[] = [
      marks.changeMarks[order.id],
      isClockedIn(order, session.user.id) ? 'Clocked in' : undefined,
      marks.skippedOrderIds.includes(order.id) ? 'Skipped' : undefined,
    ];
    return stopMarks.filter((mark) => mark !== undefined);
  });
}
