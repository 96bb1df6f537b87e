import { StyleSheet } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { space } from '@/constants/theme';

interface FinishedToggleProps {
  orderCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function FinishedToggle({ orderCount, isExpanded, onPress }: FinishedToggleProps) {
  return (
    <Touchable
      label={`Finished today, ${orderCount}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    >
      <Text variant="overline" color="textSecondary">
        Finished today
      </Text>
      <Text variant="overline" color="textMuted" style={styles.count}>
        {orderCount}
      </Text>
      <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  count: { flex: 1 },
});
