import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { clearScreenRequest } from '@/actions/notices';
import { OverlayContainer } from '@/components/core/DialogContainer';
import { useDriver, useDriverState } from '@/hooks/useDriver';

import { LogOutDialog } from './LogOutDialog';

/** Opens what a notification or a notice asked for, including a request from before the mount. */
export function ScreenRequestHandler() {
  const driver = useDriver();
  const router = useRouter();
  const request = useDriverState((state) => state.screenRequest);

  useEffect(() => {
    if (request === null || request.screen === 'logOutWarning') return;
    if (request.screen === 'order') router.navigate(`/order/${request.orderId}`);
    else router.dismissTo('/');
    clearScreenRequest(driver);
  }, [driver, request, router]);

  if (request?.screen !== 'logOutWarning') return null;
  return <LogOutDialog Container={OverlayContainer} onClose={() => clearScreenRequest(driver)} />;
}
