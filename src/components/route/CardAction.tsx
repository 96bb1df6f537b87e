import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { palette, space } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

interface CardActionProps {
  label: string;
  icon: IconName;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A secondary action along the bottom edge of a stop's card. */
export function CardAction({ label, icon, accessibilityLabel = label, onPress }: CardActionProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      containerStyle={styles.container}
      style={styles.action}
    >
      {!isCompact && <Icon name={icon} size={18} color="primaryText" />}
      <Text variant="label" color="primaryText" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, maxWidth: '100%', borderTopWidth: 1, borderTopColor: palette.border },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
});
