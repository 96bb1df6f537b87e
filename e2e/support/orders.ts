import type { Schemas } from '../../dev/stack/dispatchClient';

type OrderRequest = Schemas['OrderRequest'];
type OrderOverrides = Partial<Omit<OrderRequest, 'address'>> & {
  address?: Partial<OrderRequest['address']>;
};

const FIRST_ORDER_NUMBER = 1001;

/** Builds a Ready order for the dispatch API. `overrides.address` is merged into the default. */
export function buildOrder(overrides: OrderOverrides = {}): OrderRequest {
  return {
    orderNumber: String(FIRST_ORDER_NUMBER),
    customerName: 'Sam Rivera',
    customerPhone: '+1 860 555 0143',
    customerEmail: 'sam.rivera@example.com',
    lineItems: [
      {
        sku: 'TBL-1',
        name: 'Walnut dining table',
        qty: 1,
        unitPriceCents: 84_900,
        lineTotalCents: 84_900,
      },
      {
        sku: 'CHR-1',
        name: 'Spindle chair, black',
        qty: 3,
        unitPriceCents: 12_000,
        lineTotalCents: 36_000,
      },
    ],
    subtotal: 120_900,
    tax: 7_677,
    total: 128_577,
    ...overrides,
    address: {
      line1: '218 Alder Street',
      city: 'Riverton',
      region: 'CT',
      postalCode: '06065',
      country: 'US',
      lat: 41.9624,
      lng: -73.0199,
      ...overrides.address,
    },
  };
}

/** Builds one order for each element, with the order numbers 1001, 1002 and so on. */
export function buildOrders(overridesByOrder: OrderOverrides[]): OrderRequest[] {
  return overridesByOrder.map((overrides, index) =>
    buildOrder({ orderNumber: String(FIRST_ORDER_NUMBER + index), ...overrides }),
  );
}
