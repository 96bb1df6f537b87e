import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Text } from '@/components/core/Text';
import { space } from '@/constants/theme';
import { useFormatRecordTime } from '@/hooks/useFormatRecordTime';
import type { Note, Photo, Signature } from '@/lib/orders';

import { getUnsentBadge } from './sendStates';

interface RecordCaptionProps {
  record: Note | Photo | Signature;
  timestamp: string;
}

/** When a record was made, and whether it is still only on this phone. */
export function RecordCaption({ record, timestamp }: RecordCaptionProps) {
  const formatRecordTime = useFormatRecordTime();
  const unsentBadge = getUnsentBadge(record.sendState);
  return (
    <View style={styles.caption}>
      <Text variant="caption" color="textMuted">
        {formatRecordTime(timestamp, record.driverId)}
      </Text>
      {unsentBadge && <Badge {...unsentBadge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    // The badge's height, so that nothing moves when the record is sent.
    minHeight: 24,
  },
});
