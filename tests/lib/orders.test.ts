import keyBy from 'lodash/keyBy';

import { listOpenOrders } from '@/lib/orders';

import { buildOrder } from '../support/builders';

function listOrderNumbers(...orders) {
  return listOpenOrders(keyBy(orders, 'id')).map((order) => order.orderNumber);
}

test('stops sort by sequence as numbers', () => {
  const orders = [10, 9, 1].map((sequence) => buildOrder({ sequence }));

  expect(listOrderNumbers(...orders)).toEqual(['1001', '1009', '1010']);
});

test('of two stops with one sequence, the one assigned later comes first', () => {
  const earlier = buildOrder({ orderNumber: 'A', assignedAt: '2026-03-10T08:00:00Z' });
  const later = buildOrder({ orderNumber: 'B', assignedAt: '2026-03-10T09:00:00Z' });

  expect(listOrderNumbers(earlier, later)).toEqual(['B', 'A']);
});
