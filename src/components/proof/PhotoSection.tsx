import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/core/Section';
import { space } from '@/constants/theme';
import type { Photo } from '@/lib/orders';

import { PhotoStrip } from './PhotoStrip';

export function PhotoSection({ photos }: { photos: Photo[] }) {
  if (photos.length === 0) return null;

  return (
    <Section caption={`Photos · ${photos.length}`}>
      <View style={styles.fullWidth}>
        <PhotoStrip photos={photos} thumbnailSizeDp={76} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -space.screen },
});
