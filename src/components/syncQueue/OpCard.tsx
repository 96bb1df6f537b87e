import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import type { IconName } from '@/components/core/Icon';
import { ListRow } from '@/components/core/ListRow';
import { Text } from '@/components/core/Text';
import { space, type Tone } from '@/constants/theme';
import { useDriverState } from '@/hooks/useDriver';
import { getErrorCodeMessage } from '@/lib/errorMessages';
import { formatAttemptCount, getOpLabel, getOpText } from '@/lib/opDescriptions';
import { isFailedOp, type Op, type OpKind } from '@/lib/ops';

const OP_ICONS: Record<OpKind, IconName> = {
  clock: 'timer',
  markOnTruck: 'local-shipping',
  message: 'send',
  note: 'edit-note',
  outcome: 'flag',
  photo: 'photo-camera',
  signature: 'draw',
};

function getStatusBadge(op: Op, isInFlight: boolean): { label: string; tone: Tone } {
  if (isInFlight) return { label: 'Sending', tone: 'primary' };
  return isFailedOp(op)
    ? { label: 'Failed', tone: 'danger' }
    : { label: 'Pending', tone: 'warning' };
}

interface OpCardProps {
  op: Op;
  onDiscard: (opId: string) => void;
}

export const OpCard = memo(function OpCard({ op, onDiscard }: OpCardProps) {
  const isInFlight = useDriverState((state) => state.inFlightOpId === op.id);
  const customerName = useDriverState(({ orders }) => orders[op.payload.orderId]?.customerName);
  const isFailed = isFailedOp(op);
  const label = getOpLabel(op);
  const text = getOpText(op);

  return (
    <Card role="listitem" style={styles.card}>
      <ListRow
        icon={OP_ICONS[op.kind]}
        tone={isFailed ? 'danger' : 'primary'}
        title={label}
        subtitle={[`#${op.orderNumber}`, customerName].filter(Boolean).join(' · ')}
      />
      <View style={styles.details}>
        {text !== null && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {text}
          </Text>
        )}
        {op.lastError !== null && (
          <Text variant="bodySmall" weight="medium" color={isFailed ? 'dangerText' : 'highlight'}>
            {getErrorCodeMessage(op.lastError)}
            {op.state === 'Exhausted' && ' Curbline keeps trying.'}
          </Text>
        )}
        <View style={styles.statusRow}>
          <Badge {...getStatusBadge(op, isInFlight)} />
          <Text variant="caption" color="textMuted" style={styles.attempts}>
            {formatAttemptCount(op.attempts)}
          </Text>
          {isFailed && (
            <Button
              label="Discard"
              accessibilityLabel={`Discard ${label} for order ${op.orderNumber}`}
              variant="secondary"
              onPress={() => onDiscard(op.id)}
            />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: space.screen, marginBottom: space.md, paddingTop: space.xs },
  details: { gap: space.sm },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  attempts: { flexGrow: 1 },
});
