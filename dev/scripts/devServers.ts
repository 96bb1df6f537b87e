import { runWithCleanup, type CleanupStack } from '../../scripts/support/cleanup';
import { startProcess, type Command, type RunningProcess } from '../../scripts/support/processes';
import { ScriptError } from '../../scripts/support/script';
import { loadSeed } from '../seed/loadSeed';
import { SEED_TENANT } from '../seed/shop';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../stack/database';
import { createDispatchClient } from '../stack/dispatchClient';
import { createTenant, listTenants, rotateApiKey } from '../stack/serverCli';
import { startStack, type Stack, type StackOptions } from '../stack/stack';
import { MEDIA_DIRECTORY, writeDispatchConnection } from './devFiles';
import { printEmail, printSms, printStartupSummary } from './terminalOutput';

export const PREFERRED_METRO_PORT = 8081;
const PREFERRED_API_PORT = 8000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

interface DevServerOptions extends Pick<StackOptions, 'corsOrigins' | 'lanAddress'> {
  appUrl: string;
  buildMetroCommand(apiUrl: string): Command;
}

/** The server stores only the hash of a key, so an existing tenant is issued a new one. */
async function issueSeedTenantKey(databaseUrl: string): Promise<string> {
  const tenants = await listTenants(databaseUrl);
  const tenant = tenants.find(({ email }) => email === SEED_TENANT.email);
  const { apiKey } = tenant
    ? await rotateApiKey(databaseUrl, tenant.id)
    : await createTenant(databaseUrl, SEED_TENANT);
  return apiKey;
}

async function startSeededStack(cleanup: CleanupStack, options: StackOptions): Promise<Stack> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const stack = await startStack(cleanup, {
    ...options,
    databaseUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    preferredApiPort: PREFERRED_API_PORT,
    onEmail: printEmail,
    onSms: printSms,
  });

  const apiKey = await issueSeedTenantKey(databaseUrl);
  writeDispatchConnection({ apiUrl: stack.api.url, apiKey });
  const dispatch = createDispatchClient(stack.api.url, apiKey);
  const orders = await dispatch.listOrders();
  if (orders.length === 0) await loadSeed(dispatch);
  return stack;
}

/** The listeners stay installed, because npm and tsx each forward the same Ctrl-C again. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
  });
}

async function waitForExit({ name, child, exited }: RunningProcess): Promise<void> {
  const exitCode = await exited;
  if (exitCode !== 0) {
    throw new ScriptError(`${name} exited with ${exitCode ?? child.signalCode}.`);
  }
}

/** Runs the seeded server and Metro until a stop signal arrives or one of them exits. */
export function runDevServers(options: DevServerOptions): Promise<void> {
  const { appUrl, buildMetroCommand, ...stackOptions } = options;
  const stopSignal = waitForStopSignal();

  return runWithCleanup(async (cleanup) => {
    const { api, worker, settings } = await startSeededStack(cleanup, stackOptions);
    printStartupSummary(appUrl, settings.PUBLIC_URL);

    const metro = startProcess(buildMetroCommand(settings.PUBLIC_URL));
    cleanup.add(metro.stop);
    // On a terminal, Expo reads Ctrl-C as a key press and exits, and no signal is sent.
    await Promise.race([stopSignal, ...[metro, api, worker].map(waitForExit)]);
  });
}
