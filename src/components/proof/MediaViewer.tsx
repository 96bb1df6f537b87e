import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { ModalContainer } from '@/components/core/DialogContainer';
import { IconButton } from '@/components/core/IconButton';
import { Screen } from '@/components/core/Screen';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { palette } from '@/constants/theme';
import type { Photo, Signature } from '@/lib/orders';

import { MediaImage } from './MediaImage';
import { RecordCaption } from './RecordCaption';

const MIN_SWIPE_DISTANCE_DP = 30;

interface MediaViewerProps {
  records: Photo[] | Signature[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos or signatures full screen, one at a time. It opens when it mounts. */
export function MediaViewer({ records, initialIndex, onClose }: MediaViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  const record = records[index];
  if (!record) return null;

  const isPhoto = 'takenAt' in record;
  const title = isPhoto
    ? `Photo ${index + 1} of ${records.length}`
    : `Signed by ${record.signerName}`;

  function moveIndex(offset: 1 | -1): void {
    setIndex((index + offset + records.length) % records.length);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE_DP, MIN_SWIPE_DISTANCE_DP])
    .onEnd(({ translationX }) => moveIndex(translationX < 0 ? 1 : -1));

  return (
    <ModalContainer label={title} onRequestClose={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen onAccessibilityEscape={onClose}>
          <ScreenHeader title={title} onBack={onClose} />
          <GestureDetector gesture={swipeGesture}>
            <View accessible role="img" aria-label={title} style={styles.image}>
              <MediaImage
                key={record.id}
                kind={isPhoto ? 'photo' : 'signature'}
                record={record}
                size="full"
              />
            </View>
          </GestureDetector>
          <ScreenFooter style={styles.footer}>
            <View style={styles.caption}>
              <RecordCaption
                record={record}
                timestamp={isPhoto ? record.takenAt : record.capturedAt}
              />
            </View>
            {records.length > 1 && (
              <>
                <IconButton icon="chevron-left" label="Previous" onPress={() => moveIndex(-1)} />
                <IconButton icon="chevron-right" label="Next" onPress={() => moveIndex(1)} />
              </>
            )}
          </ScreenFooter>
        </Screen>
      </GestureHandlerRootView>
    </ModalContainer>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, backgroundColor: palette.cameraBackground },
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
});
