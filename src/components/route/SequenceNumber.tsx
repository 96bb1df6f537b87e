import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { maxFontScales, palette, radii, space } from '@/constants/theme';

interface SequenceNumberProps {
  sequence: number;
  isCompact: boolean;
  isMuted?: boolean;
}

export function SequenceNumber({ sequence, isCompact, isMuted = false }: SequenceNumberProps) {
  const color = isMuted ? 'textMuted' : 'highlight';
  return (
    <View style={[styles.ring, isCompact && styles.compactRing, { borderColor: palette[color] }]}>
      <Text
        variant={isCompact ? 'bodySmall' : 'subtitle'}
        weight="bold"
        color={color}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {sequence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 38,
    minHeight: 38,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  compactRing: { minWidth: 30, minHeight: 30 },
});
