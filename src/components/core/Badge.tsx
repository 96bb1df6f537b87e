import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScales, radii, space, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: BadgeProps) {
  const { foreground, surface } = tones[tone];
  // The outer row keeps the pill at its own size in both a row and a column.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, surface]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text
          variant="overline"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.heading}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, letterSpacing: 0.5 },
});
