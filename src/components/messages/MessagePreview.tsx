import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { radii, space } from '@/constants/theme';

interface MessagePreviewProps {
  children: ReactNode;
  caption: string;
}

export function MessagePreview({ children, caption }: MessagePreviewProps) {
  return (
    <View style={styles.preview}>
      <Card style={styles.bubble}>{children}</Card>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm },
  bubble: {
    gap: space.xxs,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radii.lg,
    borderBottomLeftRadius: space.xs,
  },
});
