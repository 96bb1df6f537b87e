/** Starts everything that the app talks to. The dev scripts, tests and benchmarks share it. */
import getPort from 'get-port';

import { createTemporaryDirectory, type CleanupStack } from '../../scripts/support/cleanup';
import type { RunningProcess } from '../../scripts/support/processes';
import { createTemporaryDatabase } from './database';
import { startFakeMessageServer, type MessageListeners } from './fakeMessageServer';
import { LOOPBACK_HOST } from './loopback';
import { migrateDatabase } from './serverCli';
import { startApi, startWorker, type ApiProcess, type ServerSettings } from './serverProcesses';

const DEV_JWT_SECRET = 'development-only-secret-never-for-production';
const ALL_INTERFACES_HOST = '0.0.0.0';

export interface StackOptions extends MessageListeners {
  /** An existing database. Default: a temporary one. */
  databaseUrl?: string;
  /** Default: a temporary directory. */
  mediaDirectory?: string;
  /** The API's port if it is free. Default: any free port. */
  preferredApiPort?: number;
  /** Makes the API reachable from other devices at this address. Default: loopback only. */
  lanAddress?: string;
  corsOrigins?: string[];
}

export interface Stack {
  /** Pass these to `startApi` or `startWorker` to replace a stopped process. */
  settings: ServerSettings;
  api: ApiProcess;
  worker: RunningProcess;
  inboxUrl: string;
  /** Starts one more API process on the same database. */
  addApi(): Promise<ApiProcess>;
}

/** Migrates the database, then starts the fake message server, the worker and one API process. */
export async function startStack(
  cleanup: CleanupStack,
  options: StackOptions = {},
): Promise<Stack> {
  const { lanAddress, corsOrigins = [] } = options;
  const databaseUrl = options.databaseUrl ?? (await createTemporaryDatabase(cleanup));
  await migrateDatabase(databaseUrl);

  const messageServer = await startFakeMessageServer(cleanup, options);
  const apiPort = await getPort({ port: options.preferredApiPort });
  const settings: ServerSettings = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: DEV_JWT_SECRET,
    PUBLIC_URL: `http://${lanAddress ?? LOOPBACK_HOST}:${apiPort}`,
    MEDIA_DIRECTORY: options.mediaDirectory ?? (await createTemporaryDirectory(cleanup)),
    SMTP_URL: messageServer.smtpUrl,
    SMS_GATEWAY_URL: messageServer.smsGatewayUrl,
    CORS_ORIGINS: corsOrigins.join(','),
  };
  const apiHost = lanAddress ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

  return {
    settings,
    worker: startWorker(cleanup, settings),
    api: await startApi(cleanup, settings, apiPort, apiHost),
    inboxUrl: messageServer.inboxUrl,
    addApi: async () => startApi(cleanup, settings, await getPort()),
  };
}
