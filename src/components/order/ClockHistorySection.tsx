import sortBy from 'lodash/sortBy';

import type { ClockEvent } from '@/api/types';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/core/Section';
import { useFormatRecordTime } from '@/hooks/useFormatRecordTime';

function getEventTitle({ type, source }: ClockEvent): string {
  if (type === 'In') return 'Clocked in';
  return source === 'Signature' ? 'Clocked out by signature' : 'Clocked out';
}

export function ClockHistorySection({ clockEvents }: { clockEvents: ClockEvent[] }) {
  const formatRecordTime = useFormatRecordTime();
  if (clockEvents.length === 0) return null;

  return (
    <Section caption="Clock history">
      <ListGroup>
        {sortBy(clockEvents, ({ at }) => Date.parse(at)).map((event) => (
          <ListRow
            key={event.id}
            icon={event.type === 'In' ? 'timer' : 'timer-off'}
            tone={event.type === 'In' ? 'success' : 'neutral'}
            title={getEventTitle(event)}
            subtitle={formatRecordTime(event.at, event.driverId)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
