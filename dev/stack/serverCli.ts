import { captureOutput } from '../../scripts/support/processes';
import { buildPythonCommand } from '../../scripts/support/python';

export interface TenantFields {
  name: string;
  phone: string;
  email: string;
  timeZone: string;
  currency: string;
}

export interface TenantCredentials {
  id: string;
  apiKey: string;
}

function runServerCli(databaseUrl: string, args: string[]): Promise<string> {
  return captureOutput(buildPythonCommand('curbline', args, { DATABASE_URL: databaseUrl }));
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runServerCli(databaseUrl, ['migrate']);
}

export async function createTenant(
  databaseUrl: string,
  tenant: TenantFields,
): Promise<TenantCredentials> {
  const output = await runServerCli(databaseUrl, [
    'tenant',
    'create',
    `--name=${tenant.name}`,
    `--phone=${tenant.phone}`,
    `--email=${tenant.email}`,
    `--time-zone=${tenant.timeZone}`,
    `--currency=${tenant.currency}`,
  ]);
  return JSON.parse(output);
}

export async function listTenants(databaseUrl: string): Promise<(TenantFields & { id: string })[]> {
  return JSON.parse(await runServerCli(databaseUrl, ['tenant', 'list']));
}

export async function rotateApiKey(databaseUrl: string, id: string): Promise<TenantCredentials> {
  return JSON.parse(await runServerCli(databaseUrl, ['tenant', 'rotate-key', id]));
}
