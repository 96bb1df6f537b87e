import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScreenScrollView } from '@/components/core/ScreenScrollView';
import { formatOrderCaption } from '@/components/order/orderCaption';
import { useAction } from '@/hooks/useAction';
import { useDriver } from '@/hooks/useDriver';
import { countOwnPhotos, MAX_PHOTO_COUNT } from '@/lib/actionRules';
import type { Order } from '@/lib/orders';

import { PhotoCapture } from './PhotoCapture';

export function CameraScreen({ order }: { order: Order }) {
  const { device, driverId } = useDriver();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const openingSettings = useAction(() => device.links.openSystemSettings());

  // The hook does not notice a change that the driver makes in the system settings.
  useEffect(
    () => device.appLifecycle.onForeground(() => void refreshPermission()),
    [device, refreshPermission],
  );

  return (
    <Screen>
      <ScreenHeader
        title="Add photo"
        subtitle={formatOrderCaption(order)}
        trailing={
          <Badge
            tone="highlight"
            label={`${countOwnPhotos(order, driverId)} of ${MAX_PHOTO_COUNT}`}
          />
        }
      />
      {permission?.granted === true && <PhotoCapture order={order} />}
      {permission?.granted === false && (
        <ScreenScrollView>
          <EmptyState
            icon="no-photography"
            title="Camera access is off"
            body="Curbline needs the camera for proof-of-delivery photos. Turn it on in your phone’s settings, then come back."
          >
            <Button label="Open settings" onPress={openingSettings.run} />
            {permission.canAskAgain && (
              <Button
                label="Ask me again"
                variant="secondary"
                onPress={() => void requestPermission()}
              />
            )}
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
