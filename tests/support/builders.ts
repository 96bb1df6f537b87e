import { randomUUID } from 'node:crypto';

import type { Address, LineItem, Ping, ServerOrder, Tenant, User } from '@/api/types';
import type { Order } from '@/lib/orders';

/** The time at which the fake clock starts. */
export const START_TIME = '2026-03-10T10:00:00.000Z';
const TENANT_ID = '10000000-0000-4000-8000-000000000001';
export const DRIVER_ID = '20000000-0000-4000-8000-000000000001';
export const OTHER_DRIVER_ID = '20000000-0000-4000-8000-000000000002';
export const PASSWORD = 'test-password';

export const USER: User = {
  id: DRIVER_ID,
  tenantId: TENANT_ID,
  username: 'dana',
  email: 'dana@example.com',
  displayName: 'Dana Ortiz',
  role: 'driver',
  companyPhoneLabel: '(503) 555-0100',
};

export const OTHER_USER: User = {
  ...USER,
  id: OTHER_DRIVER_ID,
  username: 'lee',
  email: 'lee@example.com',
  displayName: 'Lee Chen',
};

export function buildTenant(overrides: Partial<Tenant> = {}): Tenant {
  return {
    id: TENANT_ID,
    name: 'Alder Supply',
    currency: 'USD',
    currencyFractionDigits: 2,
    dialablePhone: '5035550100',
    canSendEmail: true,
    canSendSms: true,
    ...overrides,
  };
}

export function buildAddress(overrides: Partial<Address> = {}): Address {
  return {
    line1: '120 Main St',
    line2: null,
    city: 'Portland',
    region: 'OR',
    postalCode: '97204',
    country: 'US',
    lat: 45.515,
    lng: -122.675,
    ...overrides,
  };
}

export function buildLineItem(overrides: Partial<LineItem> = {}): LineItem {
  return {
    sku: 'MULCH-2',
    name: 'Cedar mulch',
    qty: 2,
    unitPriceCents: 1000,
    lineTotalCents: 2000,
    ...overrides,
  };
}

/** Builds a Ready order of USER. Its number defaults to 1000 plus its sequence. */
export function buildServerOrder(overrides: Partial<ServerOrder> = {}): ServerOrder {
  const { sequence = 1, orderNumber = String(1000 + sequence) } = overrides;
  return {
    id: randomUUID(),
    tenantId: TENANT_ID,
    externalId: orderNumber,
    assignedDriverId: DRIVER_ID,
    orderNumber,
    sequence,
    assignedAt: START_TIME,
    status: 'Ready',
    customerName: 'Sam Rivera',
    customerPhone: '(503) 555-0142',
    customerEmail: 'sam@example.com',
    dialablePhone: '5035550142',
    address: buildAddress(),
    lineItems: [buildLineItem()],
    subtotal: 2000,
    tax: 160,
    total: 2160,
    dispatchNotes: null,
    trackingToken: 'token',
    reopenedAt: null,
    updatedAt: START_TIME,
    revision: 1,
    timeOnSiteSeconds: 0,
    smsAvailableAt: null,
    smsPreview: 'Hi Sam, your Alder Supply order is on its way: https://example.com/t/token',
    notes: [],
    photos: [],
    signatures: [],
    clockEvents: [],
    outcomes: [],
    messages: [],
    ...overrides,
  };
}

/** Builds one order for each argument, with the sequences 1, 2, 3 … */
export function buildRoute<Stops extends Partial<ServerOrder>[]>(...stops: Stops) {
  const orders = stops.map((stop, index) => buildServerOrder({ sequence: index + 1, ...stop }));
  return orders as { [Index in keyof Stops]: ServerOrder };
}

/** Builds an order as screens and rules receive it. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const serverOrder = buildServerOrder({ sequence: overrides.sequence ?? 1 });
  return { ...serverOrder, unlistedAt: null, hasUnsentOps: false, ...overrides };
}

/** Builds a location fix at the current time. */
export function buildPing(overrides: Partial<Ping> = {}): Ping {
  return { lat: 45.5, lng: -122.675, accuracyM: 5, at: new Date().toISOString(), ...overrides };
}
