import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { palette, radii, sizes, space, tones, type ColorName } from '@/constants/theme';

interface DrawerMenuItemProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  isCurrent?: boolean;
  isLoading?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function DrawerMenuItem({
  icon,
  label,
  accessibilityLabel = label,
  color = 'text',
  isCurrent = false,
  isLoading = false,
  trailing,
  onPress,
}: DrawerMenuItemProps) {
  const foreground = isCurrent ? 'highlight' : color;
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isCurrent}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.item, isCurrent && tones.highlight.surface]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="subtitle" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
      {isLoading ? <ActivityIndicator aria-hidden color={palette[foreground]} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.largeControl,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: palette.transparent,
  },
  label: { flex: 1 },
});
