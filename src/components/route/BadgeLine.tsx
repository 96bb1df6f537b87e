import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import type { IconName } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { StatusBadge } from '@/components/order/StatusBadge';
import { space, type Tone } from '@/constants/theme';
import type { StopMark } from '@/hooks/useStopMarks';
import type { Order } from '@/lib/orders';

const MARK_BADGE_PROPS: Record<StopMark, { tone: Tone; icon?: IconName }> = {
  New: { tone: 'primary' },
  Updated: { tone: 'primary' },
  'Clocked in': { tone: 'success', icon: 'timer' },
  Skipped: { tone: 'neutral' },
};

interface BadgeLineProps {
  order: Order;
  marks?: StopMark[];
  /** Follows the order number. */
  detail?: string;
  isStatusHidden?: boolean;
}

/** A row's last line: its status, its marks and its order number. */
export function BadgeLine({ order, marks = [], detail, isStatusHidden = false }: BadgeLineProps) {
  return (
    <View style={styles.line}>
      {!isStatusHidden && <StatusBadge order={order} />}
      {marks.map((mark) => (
        <Badge key={mark} label={mark} {...MARK_BADGE_PROPS[mark]} />
      ))}
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {detail === undefined ? `#${order.orderNumber}` : `#${order.orderNumber} · ${detail}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xs,
    marginTop: space.xs,
  },
});
