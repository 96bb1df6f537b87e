import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/core/EmptyState';
import { Icon } from '@/components/core/Icon';
import { palette } from '@/constants/theme';
import { useMediaUri } from '@/hooks/useMediaUri';
import type { MediaKind } from '@/lib/mediaPaths';
import type { Photo, Signature } from '@/lib/orders';

interface MediaImageProps {
  kind: MediaKind;
  record: Photo | Signature;
  size: 'thumbnail' | 'full';
}

/** Fills its parent with the image of `record`. */
export function MediaImage({ kind, record, size }: MediaImageProps) {
  const { uri, isLoading } = useMediaUri(kind, record);

  if (uri !== null) {
    return (
      <Image
        source={{ uri }}
        cachePolicy="memory"
        contentFit={kind === 'photo' && size === 'thumbnail' ? 'cover' : 'contain'}
        style={[styles.image, kind === 'signature' && styles.signature]}
      />
    );
  }
  if (!isLoading && size === 'full') {
    return (
      <EmptyState
        icon="cloud-off"
        title={`This ${kind} isn’t on your phone`}
        body="Check your connection and open it again."
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      {isLoading ? (
        <ActivityIndicator aria-label={`Loading ${kind}`} color={palette.textMuted} />
      ) : (
        <Icon name="cloud-off" color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  signature: { backgroundColor: palette.signatureBackground },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
