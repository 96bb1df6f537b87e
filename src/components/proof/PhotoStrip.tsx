import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import { palette, radii, space, tones } from '@/constants/theme';
import type { Photo } from '@/lib/orders';

import { MediaImage } from './MediaImage';
import { MediaViewer } from './MediaViewer';
import { getUnsentBadge } from './sendStates';

interface PhotoStripProps {
  photos: Photo[];
  thumbnailSizeDp: number;
}

/** A full-width row of thumbnails, each of which opens its photo full screen. */
export function PhotoStrip({ photos, thumbnailSizeDp }: PhotoStripProps) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {photos.map((photo, index) => {
          const unsentBadge = getUnsentBadge(photo.sendState);
          return (
            <Touchable
              key={photo.id}
              label={`Photo ${index + 1}${unsentBadge ? `, ${unsentBadge.label}` : ''}`}
              containerStyle={{ width: thumbnailSizeDp, height: thumbnailSizeDp }}
              style={styles.thumbnail}
              onPress={() => setOpenIndex(index)}
            >
              <MediaImage kind="photo" record={photo} size="thumbnail" />
              {unsentBadge && (
                <View style={styles.sendState}>
                  <Icon
                    name={unsentBadge.icon}
                    size={14}
                    color={tones[unsentBadge.tone].foreground}
                  />
                </View>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
      {openIndex !== null && (
        <MediaViewer records={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingHorizontal: space.screen },
  thumbnail: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceOpaque,
  },
  sendState: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.background,
  },
});
