import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { maxFontScales, radii, space, tones, type ColorName, type Tone } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon: IconName;
  iconSize?: number;
  iconColor?: ColorName;
  /** A narrower window drops the icon, so that the pills still share one row. */
  iconMinWindowWidthDp?: number;
  onPress: () => void;
  role?: 'button' | 'switch';
  'aria-checked'?: boolean;
  accessibilityHint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A 36 dp pill inside a full-size touch target. */
export function StatusPill({
  tone,
  icon,
  iconSize = 18,
  iconColor = tones[tone].foreground,
  iconMinWindowWidthDp = 0,
  ...controlProps
}: StatusPillProps) {
  const isNarrow = useIsNarrowLayout(iconMinWindowWidthDp);
  const { foreground, surface } = tones[tone];
  return (
    <Touchable {...controlProps} style={styles.target}>
      <View style={[styles.pill, isNarrow && styles.narrowPill, surface]}>
        {!isNarrow && <Icon name={icon} size={iconSize} color={iconColor} />}
        <Text variant="label" color={foreground} maxFontSizeMultiplier={maxFontScales.heading}>
          {controlProps.label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  narrowPill: { paddingHorizontal: 10 },
});
