import { StyleSheet, View, type ViewProps } from 'react-native';

import { palette, radii, space, tones, type Tone } from '@/constants/theme';

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({ tone, style, ...viewProps }: CardProps) {
  return <View style={[styles.card, tone && tones[tone].surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
