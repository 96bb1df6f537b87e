import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { space } from '@/constants/theme';
import { useDriver } from '@/hooks/useDriver';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { formatShortAddress } from '@/lib/address';
import { formatTime } from '@/lib/format';
import { getClosedAt, type Order } from '@/lib/orders';

import { BadgeLine } from './BadgeLine';
import { CustomerName } from './CustomerName';
import { buildStopLabel } from './stopLabel';

export const FinishedRow = memo(function FinishedRow({ order }: { order: Order }) {
  const openOrder = useOpenOrder();
  const closedTime = formatTime(getClosedAt(order), useDriver().device.info.locale);
  return (
    <Touchable label={buildStopLabel(order, [closedTime])} onPress={() => openOrder(order.id)}>
      <Card style={styles.row}>
        <View style={styles.texts}>
          <CustomerName order={order} />
          <Text variant="bodySmall" color="textMuted" numberOfLines={1}>
            {formatShortAddress(order.address)}
          </Text>
          <BadgeLine order={order} detail={closedTime} />
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 13, paddingRight: space.sm },
  texts: { flex: 1 },
});
