import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import { palette, radii, space } from '@/constants/theme';
import type { Order } from '@/lib/orders';

export const PENDING_UPLOAD_LABEL = 'Waiting to upload';

/** The name, followed by a dot while the order holds work that the server does not have. */
export function CustomerName({ order }: { order: Order }) {
  return (
    <View style={styles.line}>
      <Text variant="subtitle" numberOfLines={1} style={styles.name}>
        {order.customerName}
      </Text>
      {order.hasUnsentOps && (
        <View role="img" aria-label={PENDING_UPLOAD_LABEL} style={styles.pendingDot} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  pendingDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: palette.warning },
});
