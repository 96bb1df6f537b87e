import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, radii, sizes } from '@/constants/theme';

import type { ButtonProps } from './Button';
import { getButtonColors } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<ButtonProps, 'shape' | 'accessibilityLabel'> {
  icon: IconName;
}

export function IconButton({
  icon,
  disabledReason = null,
  variant = 'secondary',
  tone = 'primary',
  size = 'regular',
  isLoading = false,
  style,
  ...controlProps
}: IconButtonProps) {
  const { foreground, surface } = getButtonColors(variant, tone, disabledReason !== null);
  return (
    <Touchable
      {...controlProps}
      disabledReason={disabledReason}
      aria-busy={isLoading}
      containerStyle={[styles[size], style]}
      style={[styles.button, styles[size], surface]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[foreground]} />
      ) : (
        <Icon name={icon} size={22} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  regular: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.largeControl, height: sizes.largeControl },
});
