import { useEffect, useState } from 'react';

import { markOrderOpened } from '@/actions/routeMarks';
import { Banner } from '@/components/core/Banner';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { detachTasks } from '@/sync/concurrency';

/** Clears the open order's New or Updated mark, and reports an update until it is dismissed. */
export function UpdatedBanner({ orderId }: { orderId: string }) {
  const driver = useDriver();
  const changeMark = useDriverState((state) => state.marks.changeMarks[orderId]);
  const [previousMark, setPreviousMark] = useState(changeMark);
  const [isVisible, setIsVisible] = useState(changeMark === 'Updated');

  if (changeMark !== previousMark) {
    setPreviousMark(changeMark);
    if (changeMark === 'Updated') setIsVisible(true);
  }

  useEffect(() => {
    if (changeMark) detachTasks(markOrderOpened(driver, orderId));
  }, [changeMark, driver, orderId]);

  if (!isVisible) return null;
  return (
    <Banner
      tone="primary"
      title="Dispatch updated this order"
      body="Check the address, note and items."
      onDismiss={() => setIsVisible(false)}
    />
  );
}
