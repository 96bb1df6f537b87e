import { formatAttemptCount, getOpLabel, getOpText } from '@/lib/opDescriptions';
import type { Op } from '@/lib/ops';

test.each([
  ['clock', { type: 'In' }, 'Clock in'],
  ['clock', { type: 'Out' }, 'Clock out'],
  ['markOnTruck', {}, 'Mark on truck'],
  ['message', { channel: 'Email' }, 'Email PDF'],
  ['message', { channel: 'Sms' }, '“On our way” text'],
  ['note', {}, 'Note'],
  ['outcome', { type: 'Complete' }, 'Complete'],
  ['outcome', { type: 'Undeliverable' }, 'Unable to deliver'],
  ['outcome', { type: 'Removed' }, 'Remove from route'],
  ['photo', {}, 'Photo'],
  ['signature', {}, 'Signature'],
])('the label of a %s op with %j is %p', (kind, payload, expected) => {
  expect(getOpLabel({ kind, payload } as Op)).toBe(expected);
});

test.each([
  ['note', { text: 'Side gate' }, 'Side gate'],
  ['signature', { signerName: 'Sam Rivera' }, 'Signed by Sam Rivera'],
  ['outcome', { reasonText: 'Road flooded' }, 'Road flooded'],
  ['outcome', {}, null],
  ['photo', {}, null],
])('the text of a %s op with %j is %p', (kind, payload, expected) => {
  expect(getOpText({ kind, payload } as Op)).toBe(expected);
});

test.each([
  [0, 'No attempts yet'],
  [1, '1 attempt'],
  [8, '8 attempts'],
])('an attemptCount of %i is formatted as %p', (attemptCount, expected) => {
  expect(formatAttemptCount(attemptCount)).toBe(expected);
});
