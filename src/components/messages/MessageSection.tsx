import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { space } from '@/constants/theme';
import { useFormatRecordTime } from '@/hooks/useFormatRecordTime';
import { getErrorCodeMessage } from '@/lib/errorMessages';
import type { CustomerMessage } from '@/lib/orders';

const ROWS_BY_CHANNEL = {
  Email: { icon: 'mail', title: 'PDF email' },
  Sms: { icon: 'sms', title: '“On our way” text' },
} as const;

const TONES_BY_STATUS = { Queued: 'warning', Sent: 'success', Failed: 'danger' } as const;

export function MessageSection({ messages }: { messages: CustomerMessage[] }) {
  const formatRecordTime = useFormatRecordTime();
  if (messages.length === 0) return null;

  return (
    <Section caption="Messages">
      <ListGroup>
        {messages.map(({ id, channel, status, requestedAt, driverId, error }) => (
          <View key={id} accessible>
            <ListRow
              {...ROWS_BY_CHANNEL[channel]}
              subtitle={formatRecordTime(requestedAt, driverId)}
              trailing={<Badge label={status} tone={TONES_BY_STATUS[status]} />}
            />
            {status === 'Failed' && error !== null && (
              <Text variant="bodySmall" color="dangerText" style={styles.reason}>
                {getErrorCodeMessage(error)}
              </Text>
            )}
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  reason: { paddingBottom: space.md },
});
