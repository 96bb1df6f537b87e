import deburr from 'lodash/deburr';

import { formatFullAddress } from './address';
import type { Order } from './orders';

export type RouteFilter = 'All' | 'Ready' | 'OnTruck';

const searchTextCache = new WeakMap<Order, string>();

/** Drops case, accents, and the punctuation that people omit or keyboards replace. */
function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/['‘’.,#-]/g, '');
}

function getSearchText(order: Order): string {
  let searchText = searchTextCache.get(order);
  if (searchText === undefined) {
    const itemTexts = order.lineItems.map(({ name, sku }) => `${name} ${sku ?? ''}`);
    const address = formatFullAddress({ ...order.address, country: null });
    searchText = normalizeSearchText(
      [order.customerName, address, order.orderNumber, ...itemTexts].join(' '),
    );
    searchTextCache.set(order, searchText);
  }
  return searchText;
}

export function filterOrders(orders: Order[], filter: RouteFilter): Order[] {
  return filter === 'All' ? orders : orders.filter((order) => order.status === filter);
}

/** Keeps the orders whose customer, address, order number and items contain every word of `query`. */
export function searchOrders(orders: Order[], query: string): Order[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return orders;
  return orders.filter((order) => words.every((word) => getSearchText(order).includes(word)));
}
