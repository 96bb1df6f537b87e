import range from 'lodash/range';

import { getStopDistanceM, INITIAL_SHIFT, recordFixes } from '@/lib/shift';

import { buildAddress, buildOrder, buildPing } from '../support/builders';

const SHARING_SHIFT = { ...INITIAL_SHIFT, onClock: true, sharingId: 'sharing-1' };
const METERS_PER_DEGREE = 111_195;

function buildFix(seconds, northMeters = 0) {
  const at = new Date(seconds * 1000).toISOString();
  return buildPing({ at, lat: 45 + northMeters / METERS_PER_DEGREE, lng: 7 });
}

function listPingSeconds(fixes, shift = SHARING_SHIFT) {
  return recordFixes(shift, fixes).pings.map(({ at }) => Date.parse(at) / 1000);
}

test('a parked truck pings every 30 s', () => {
  const fixes = range(0, 100, 5).map((seconds) => buildFix(seconds));

  expect(listPingSeconds(fixes)).toEqual([0, 30, 60, 90]);
});

test('a moving truck pings every 50 m', () => {
  const fixes = [buildFix(0), buildFix(1, 49), buildFix(2, 51), buildFix(3, 99), buildFix(4, 102)];

  expect(listPingSeconds(fixes)).toEqual([0, 2, 4]);
});

test('fixes that arrive out of order are sorted', () => {
  expect(listPingSeconds([buildFix(30), buildFix(10), buildFix(0)])).toEqual([0, 30]);
});

test('pings continue after the clock is set back', () => {
  const shift = { ...SHARING_SHIFT, lastPing: buildFix(3600) };

  expect(listPingSeconds([buildFix(0)], shift)).toEqual([0]);
});

test('the buffer keeps the newest 500 pings', () => {
  const fixes = range(502).map((index) => buildFix(index * 30));

  expect(listPingSeconds(fixes)).toEqual(range(60, 502 * 30, 30));
});

test('no ping is recorded while sharing is off', () => {
  expect(listPingSeconds([buildFix(0)], { ...SHARING_SHIFT, sharingId: null })).toEqual([]);
});

describe('the distance to a stop', () => {
  const order = buildOrder({ address: buildAddress({ lat: 45, lng: 7 }) });

  test('is measured from a recent ping', () => {
    expect(getStopDistanceM(order, buildFix(0, 800), 120_000)).toBeCloseTo(800, 0);
  });

  test('is unknown when the ping is older than 2 minutes', () => {
    expect(getStopDistanceM(order, buildFix(0, 800), 121_000)).toBeNull();
  });
});
