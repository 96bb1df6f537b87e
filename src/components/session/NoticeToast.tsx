import { usePathname } from 'expo-router';
import { use } from 'react';

import { openNotice, removeNotice } from '@/actions/notices';
import { Toast } from '@/components/core/Toast';
import { ToastVisibilityContext, type ToastContent } from '@/context/ToastContext';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import type { Notice } from '@/lib/notices';
import type { DriverState } from '@/store/driverState';

const NOTICE_APPEARANCES: Record<Notice['type'], Pick<ToastContent, 'icon' | 'tone'>> = {
  assigned: { icon: 'add-location-alt', tone: 'primary' },
  removed: { icon: 'wrong-location', tone: 'warning' },
  summary: { icon: 'alt-route', tone: 'primary' },
  reordered: { icon: 'swap-vert', tone: 'highlight' },
  destination: { icon: 'warning', tone: 'danger' },
};

/** A changed destination is urgent, so it precedes older notices. */
function selectNextNotice({ notices }: DriverState): Notice | undefined {
  return notices.find(({ type }) => type === 'destination') ?? notices[0];
}

/** Shows the store's notices one at a time. A notice waits while any other toast is visible. */
export function NoticeToast() {
  const driver = useDriver();
  const notice = useDriverState(selectNextNotice);
  const pathname = usePathname();
  const isOtherToastVisible = use(ToastVisibilityContext);
  // A customer holds the signature pad, and a notice names another customer.
  const isSignaturePadOpen = pathname.endsWith('/signature');
  if (!notice || isOtherToastVisible || isSignaturePadOpen) return null;

  const opensAnotherScreen = notice.type === 'assigned' || pathname !== '/';
  return (
    <Toast
      key={`${notice.id}:${notice.title}:${notice.body}`}
      {...NOTICE_APPEARANCES[notice.type]}
      title={notice.title}
      body={notice.body}
      action={
        opensAnotherScreen
          ? { label: 'Open', onPress: () => openNotice(driver, notice.id) }
          : undefined
      }
      onHide={() => removeNotice(driver, notice)}
    />
  );
}
