import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { SwipeAwareTouchable } from '@/components/navigation/SwipeToNavigate';
import { space } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

interface CardActionProps {
  label: string;
  icon: IconName;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A secondary action in a CardFooter. */
export function CardAction({ label, icon, accessibilityLabel = label, onPress }: CardActionProps) {
  const isCompact = useIsCompactLayout();
  return (
    <SwipeAwareTouchable label={accessibilityLabel} onPress={onPress} style={styles.action}>
      {!isCompact && <Icon name={icon} size={18} color="primaryText" />}
      <Text variant="label" color="primaryText" align="center">
        {label}
      </Text>
    </SwipeAwareTouchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
});
