import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LineItem } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { space } from '@/constants/theme';
import { useDriver } from '@/hooks/useDriver';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatNumber } from '@/lib/format';
import type { Order } from '@/lib/orders';

import { Totals } from './Totals';

// An order can have 500 lines, and mounting them together would stall the screen.
const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 100;

export function ItemSection({ order }: { order: Order }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenRowCount = order.lineItems.length - rowCount;
  return (
    <Section caption="Items">
      <Card style={styles.card}>
        {order.lineItems.length === 0 && <Text color="textMuted">No items on this order</Text>}
        {order.lineItems.slice(0, rowCount).map((item, index) => (
          <ItemRow key={index} item={item} />
        ))}
        {hiddenRowCount > 0 && (
          <Button
            label={
              hiddenRowCount > PAGE_ROW_COUNT
                ? `Show ${PAGE_ROW_COUNT} of ${hiddenRowCount} more`
                : `Show ${hiddenRowCount} more`
            }
            icon="expand-more"
            variant="tinted"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
        <Divider />
        <Totals order={order} />
      </Card>
    </Section>
  );
}

const ItemRow = memo(function ItemRow({ item }: { item: LineItem }) {
  const { locale } = useDriver().device.info;
  const formatMoney = useFormatMoney();
  const isStacked = useIsNarrowLayout();
  const unitPrice = `${formatMoney(item.unitPriceCents)} each`;
  return (
    <View accessible style={!isStacked && styles.row}>
      <Text variant="subtitle" color="highlight" style={styles.quantity}>
        {`${formatNumber(item.qty, locale)}×`}
      </Text>
      <View style={!isStacked && styles.description}>
        <Text weight="medium">{item.name}</Text>
        <Text variant="caption" color="textMuted">
          {item.sku === null ? unitPrice : `${unitPrice} · ${item.sku}`}
        </Text>
      </View>
      <Text weight="semibold">{formatMoney(item.lineTotalCents)}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  quantity: { minWidth: 28 },
  description: { flex: 1 },
});
