import { randomBytes } from 'node:crypto';

import type { DispatchClient, Schemas } from '../../dev/stack/dispatchClient';
import { createTenant, type TenantCredentials, type TenantFields } from '../../dev/stack/serverCli';

const PASSWORD = 'test-password';
/** The hash of PASSWORD at bcrypt's lowest cost, which keeps sign-in fast. */
const PASSWORD_HASH = '$2b$04$vqRTOUHOENXY60pTT9N38OoZS0FiMyXbBkp8t2CRz/zb/SDAbfOzO';

export type TestTenant = TenantFields & TenantCredentials;
export type TestDriver = Schemas['DriverResponse'] & { password: string };

function createUniqueName(prefix: string): string {
  return `${prefix}-${randomBytes(6).toString('hex')}`;
}

export async function createTestTenant(
  databaseUrl: string,
  overrides: Partial<TenantFields> = {},
): Promise<TestTenant> {
  const fields = {
    name: 'Maple Street Furniture',
    phone: '+1 860 555 0100',
    email: `${createUniqueName('shop')}@example.com`,
    timeZone: 'America/New_York',
    currency: 'USD',
    ...overrides,
  };
  return { ...fields, ...(await createTenant(databaseUrl, fields)) };
}

export async function createTestDriver(
  dispatch: DispatchClient,
  overrides: { displayName?: string; active?: boolean } = {},
): Promise<TestDriver> {
  // Usernames and emails are unique across tenants.
  const username = createUniqueName('driver');
  const driver = await dispatch.upsertDriver({
    username,
    email: `${username}@example.com`,
    displayName: 'Dana Whitfield',
    passwordHash: PASSWORD_HASH,
    ...overrides,
  });
  return { ...driver, password: PASSWORD };
}
