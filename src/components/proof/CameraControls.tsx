import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { Touchable } from '@/components/core/Touchable';
import { palette, radii, space } from '@/constants/theme';
import { playLightHaptic } from '@/device/haptics';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface CameraControlsProps {
  isTorchOn: boolean;
  isCapturing: boolean;
  shutterDisabledReason: string | null;
  onTorchChange: (isTorchOn: boolean) => void;
  onCapture: () => void;
}

export function CameraControls({
  isTorchOn,
  isCapturing,
  shutterDisabledReason,
  onTorchChange,
  onCapture,
}: CameraControlsProps) {
  const goBack = useGoBack();
  const isNarrow = useIsNarrowLayout();

  function toggleTorch(): void {
    playLightHaptic();
    onTorchChange(!isTorchOn);
  }

  return (
    <View style={styles.controls}>
      <View style={styles.leading}>
        <IconButton
          icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
          label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
          variant={isTorchOn ? 'tinted' : 'secondary'}
          tone="highlight"
          onPress={toggleTorch}
        />
      </View>
      <Touchable
        label="Take photo"
        aria-busy={isCapturing}
        disabledReason={shutterDisabledReason}
        style={styles.shutterRing}
        onPress={onCapture}
      >
        <View style={styles.shutter}>
          {isCapturing && <ActivityIndicator aria-hidden color={palette.background} />}
        </View>
      </Touchable>
      <View style={styles.trailing}>
        {isNarrow ? (
          <IconButton icon="check" label="Done" onPress={goBack} />
        ) : (
          <Button label="Done" variant="secondary" onPress={goBack} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  shutterRing: {
    width: 76,
    height: 76,
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: palette.onPrimary,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.onPrimary,
  },
});
