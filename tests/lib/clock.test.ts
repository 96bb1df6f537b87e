import { getTimeOnSiteMs } from '@/lib/clock';
import { formatDuration } from '@/lib/format';
import { MINUTE_MS } from '@/lib/time';

import { buildOrder, DRIVER_ID, OTHER_DRIVER_ID } from '../support/builders';

const NOW_MS = 100 * MINUTE_MS;

function buildIn(id, minute, driverId = DRIVER_ID) {
  return { id, type: 'In', at: new Date(minute * MINUTE_MS).toISOString(), driverId };
}

function buildOut(clockInId, minute) {
  return { type: 'Out', at: new Date(minute * MINUTE_MS).toISOString(), clockInId };
}

test.each([
  [
    'sums the pairs',
    [buildIn('a', 0), buildOut('a', 5), buildIn('b', 10), buildOut('b', 72)],
    '1:07',
  ],
  ['runs while the In is open', [buildIn('a', 88)], '0:12'],
  ['ends at the earliest Out', [buildIn('a', 0), buildOut('a', 9), buildOut('a', 4)], '0:04'],
  ['is never negative', [buildIn('a', 30), buildOut('a', 10)], '0:00'],
  ['ignores another driver’s open In', [buildIn('a', 0, OTHER_DRIVER_ID)], '0:00'],
])('time on site %s', (_, clockEvents, expectedText) => {
  const durationMs = getTimeOnSiteMs(buildOrder({ clockEvents }), DRIVER_ID, NOW_MS);

  expect(formatDuration(durationMs)).toBe(expectedText);
});
