import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { gradientStops, palette, radii, sizes, space, type Tone } from '@/constants/theme';

import { getButtonColors, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type ControlProps } from './Touchable';

export interface ButtonProps extends ControlProps {
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'regular' | 'large';
  shape?: 'pill' | 'rounded';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** A fuller accessible name, for a `label` that repeats on the screen. */
  accessibilityLabel?: string;
  /** Layout within the parent. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  disabledReason = null,
  variant = 'primary',
  tone = 'primary',
  size = 'regular',
  shape = 'pill',
  icon,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const isDisabled = disabledReason !== null;
  const { foreground, surface } = getButtonColors(variant, tone, isDisabled);
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabledReason={disabledReason}
      aria-busy={isLoading}
      containerStyle={style}
      style={[styles.button, styles[shape], size === 'large' && styles.large, surface]}
    >
      {variant === 'success' && !isDisabled && (
        <LinearGradient
          colors={gradientStops.success}
          start={[0, 0]}
          end={[1, 0]}
          style={[StyleSheet.absoluteFill, styles[shape]]}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={size === 'large' ? 'subtitle' : 'body'}
        weight="bold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  large: { minHeight: sizes.largeControl },
  pill: { borderRadius: radii.pill },
  rounded: { borderRadius: radii.md },
  label: { flexShrink: 1 },
});
