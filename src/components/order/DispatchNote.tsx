import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { radii, space, tones } from '@/constants/theme';

interface DispatchNoteProps {
  text: string;
  numberOfLines?: number;
}

export function DispatchNote({ text, numberOfLines }: DispatchNoteProps) {
  return (
    <View accessible role="note" aria-label={`Dispatch note: ${text}`} style={styles.note}>
      <View style={styles.icon}>
        <Icon name="sticky-note-2" size={16} color="highlight" />
      </View>
      <Text variant="bodySmall" color="highlight" numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.sm,
    backgroundColor: tones.highlight.surface.backgroundColor,
  },
  icon: { paddingTop: space.xxs },
  text: { flex: 1 },
});
