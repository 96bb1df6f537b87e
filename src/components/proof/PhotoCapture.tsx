import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { ErrorText } from '@/components/core/ErrorText';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { ScreenScrollView } from '@/components/core/ScreenScrollView';
import { palette, space } from '@/constants/theme';
import { playMediumHaptic } from '@/device/haptics';
import { useAction } from '@/hooks/useAction';
import { useDriver } from '@/hooks/useDriver';
import { getPhotoDisabledReason } from '@/lib/actionRules';
import type { Order } from '@/lib/orders';

import { CameraControls } from './CameraControls';
import { DiscardGuard } from './DiscardGuard';
import { PhotoReview, type CapturedPhoto } from './PhotoReview';
import { PhotoStrip } from './PhotoStrip';

export function PhotoCapture({ order }: { order: Order }) {
  const { device, driverId } = useDriver();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [capturedPhoto, setCapturedPhoto] = useState<CapturedPhoto | null>(null);
  const isReviewing = capturedPhoto !== null;

  const capture = useAction(
    async () => {
      playMediumHaptic();
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      const id = device.cryptography.createUuid();
      setCapturedPhoto({ id, orderId: order.id, uri: picture.uri });
    },
    { errorDisplay: 'inline' },
  );

  if (cameraState === 'failed' && !isReviewing) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="no-photography"
          title="The camera didn’t start"
          body="Close any other app that’s using it, then try again."
        >
          <Button label="Try again" onPress={() => setCameraState('starting')} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <View style={styles.fill}>
      {/* The camera stays mounted under the review, so the next photo needs no restart. */}
      <View aria-hidden={isReviewing} style={styles.fill}>
        <View style={styles.viewfinder}>
          <CameraView
            ref={cameraRef}
            // Without this, iOS saves a photo sideways when the phone is held in landscape.
            responsiveOrientationWhenOrientationLocked
            enableTorch={isTorchOn && !isReviewing}
            style={styles.fill}
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
          />
          <View style={styles.savedPhotos}>
            <PhotoStrip photos={order.photos} thumbnailSizeDp={56} />
          </View>
        </View>
        <ScreenFooter>
          {capture.errorMessage !== null && <ErrorText message={capture.errorMessage} />}
          <CameraControls
            isTorchOn={isTorchOn}
            isCapturing={capture.isPending}
            shutterDisabledReason={
              cameraState === 'ready'
                ? getPhotoDisabledReason(order, driverId)
                : 'The camera is starting'
            }
            onTorchChange={setIsTorchOn}
            onCapture={capture.run}
          />
        </ScreenFooter>
      </View>
      {isReviewing && <PhotoReview photo={capturedPhoto} onClose={() => setCapturedPhoto(null)} />}
      <DiscardGuard title="Discard this photo?" hasUnsavedInput={isReviewing} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: palette.cameraBackground },
  savedPhotos: { position: 'absolute', right: 0, bottom: space.md, left: 0 },
});
