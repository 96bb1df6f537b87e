import type { TenantFields } from '../stack/serverCli';

export const SEED_TENANT: TenantFields = {
  name: 'Maple Street Furniture',
  phone: '+1 860 555 0100',
  email: 'deliveries@example.com',
  timeZone: 'America/New_York',
  currency: 'USD',
};

/** Where the truck is loaded. */
export const SHOP_COORDINATES = { lat: 41.9482, lng: -73.0335 };

export const SEED_PASSWORD = 'curbline-dev';

/** The driver who has the seeded route. */
export const ROUTE_DRIVER = {
  username: 'dana',
  email: 'dana@example.com',
  displayName: 'Dana Whitfield',
  active: true,
};

export const IDLE_DRIVER = {
  username: 'omar',
  email: 'omar@example.com',
  displayName: 'Omar Haddad',
  active: true,
};

export const INACTIVE_DRIVER = {
  username: 'lee',
  email: 'lee@example.com',
  displayName: 'Lee Brandt',
  active: false,
};
