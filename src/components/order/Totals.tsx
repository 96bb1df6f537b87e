import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { space } from '@/constants/theme';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { getAdjustmentCents, type Order } from '@/lib/orders';

export function Totals({ order }: { order: Order }) {
  const formatMoney = useFormatMoney();
  const adjustmentCents = getAdjustmentCents(order);
  return (
    <View style={styles.totals}>
      <AmountRow label="Subtotal" amount={formatMoney(order.subtotal)} />
      <AmountRow label="Tax" amount={formatMoney(order.tax)} />
      {adjustmentCents !== 0 && (
        <AmountRow label="Adjustments" amount={formatMoney(adjustmentCents)} />
      )}
      <View accessible style={styles.row}>
        <Text variant="subtitle">Total</Text>
        <Text variant="headline" weight="extrabold" color="highlight">
          {formatMoney(order.total)}
        </Text>
      </View>
    </View>
  );
}

function AmountRow({ label, amount }: { label: string; amount: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: space.xxs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
