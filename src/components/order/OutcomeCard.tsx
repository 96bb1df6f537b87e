import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import type { IconName } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { space, tones, type Tone } from '@/constants/theme';
import { useDriver } from '@/hooks/useDriver';
import { formatTime } from '@/lib/format';
import { REASON_LABELS } from '@/lib/formRules';
import { getClosedAt, type Order } from '@/lib/orders';

interface OutcomeSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

function formatUndeliverableReason(order: Order): string | undefined {
  const outcome = order.outcomes.findLast(({ type }) => type === 'Undeliverable');
  if (!outcome?.reasonCode) return undefined;
  const label = REASON_LABELS[outcome.reasonCode];
  return outcome.reasonText === null ? label : `${label}: ${outcome.reasonText}`;
}

function summarizeOutcome(order: Order): OutcomeSummary {
  switch (order.status) {
    case 'Complete':
      return { icon: 'check-circle', tone: 'success', title: 'Delivery complete' };
    case 'Undeliverable': {
      const detail = formatUndeliverableReason(order);
      return { icon: 'block', tone: 'danger', title: 'Undeliverable', detail };
    }
    case 'Removed':
      return { icon: 'remove-circle', tone: 'neutral', title: 'You removed this order' };
    case 'Ready':
    case 'OnTruck':
      return {
        icon: 'remove-circle',
        tone: 'warning',
        title: 'Removed from your queue',
        detail: 'Dispatch took this order off your route. Notes, photos and signatures still send.',
      };
  }
}

/** Says how and when an order left the route. */
export function OutcomeCard({ order }: { order: Order }) {
  const { locale } = useDriver().device.info;
  const { icon, tone, title, detail } = summarizeOutcome(order);
  return (
    <Card accessible tone={tone} style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Text variant="subtitle" color={tones[tone].foreground}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTime(getClosedAt(order), locale)}
          </Text>
        </View>
      </View>
      {detail !== undefined && <Text variant="bodySmall">{detail}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
});
