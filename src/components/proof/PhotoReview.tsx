import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { addPhoto } from '@/actions/media';
import { palette } from '@/constants/theme';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver } from '@/hooks/useDriver';
import { detachTasks } from '@/sync/concurrency';

import { CaptureFooter } from './CaptureFooter';

export interface CapturedPhoto {
  id: string;
  orderId: string;
  uri: string;
}

interface PhotoReviewProps {
  photo: CapturedPhoto;
  /** Called on Retake, and after the photo is saved. */
  onClose: () => void;
}

export function PhotoReview({ photo, onClose }: PhotoReviewProps) {
  const driver = useDriver();

  // Saved or not, the camera's full-size file is of no use after the review.
  useEffect(() => {
    return () => detachTasks(driver.device.mediaFiles.deleteTemporaryFile(photo.uri));
  }, [driver, photo.uri]);

  async function savePhoto(): Promise<void> {
    await addPhoto(driver, photo);
    playMediumHaptic();
    onClose();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.review]}>
      <Image
        accessible
        accessibilityLabel="The photo you just took"
        source={{ uri: photo.uri }}
        cachePolicy="none"
        contentFit="contain"
        style={styles.photo}
      />
      <CaptureFooter
        resetLabel="Retake"
        saveLabel="Use photo"
        onReset={onClose}
        onSave={savePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  review: { backgroundColor: palette.cameraBackground },
  photo: { flex: 1 },
});
