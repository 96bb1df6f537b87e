import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { space } from '@/constants/theme';
import { useNavigateToStops } from '@/hooks/useNavigateToStops';
import { getNavigateDisabledReason } from '@/lib/actionRules';
import { formatLocality, formatStreet } from '@/lib/address';
import type { Order } from '@/lib/orders';

import { DispatchNote } from './DispatchNote';

interface AddressCardProps {
  order: Order;
  badge: ReactNode;
}

export function AddressCard({ order, badge }: AddressCardProps) {
  const navigateToStops = useNavigateToStops();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.address}>
          {badge && <View style={styles.badge}>{badge}</View>}
          <Text variant="title" weight="bold">
            {formatStreet(order.address)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {formatLocality(order.address)}
          </Text>
        </View>
        <IconButton
          icon="near-me"
          label="Navigate"
          variant="primary"
          disabledReason={getNavigateDisabledReason(order)}
          onPress={() => navigateToStops([order.id])}
        />
      </View>
      {order.dispatchNotes !== null && <DispatchNote text={order.dispatchNotes} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  address: { flex: 1 },
  badge: { marginBottom: 6 },
});
