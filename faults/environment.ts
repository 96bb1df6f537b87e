/** Starts the real server on its own PostgreSQL cluster, and signs the drivers in. */
import { EventEmitter } from 'node:events';
import { mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';

import { SEED_PASSWORD, SEED_TENANT } from '../dev/seed/shop';
import { createDispatchClient, type DispatchClient } from '../dev/stack/dispatchClient';
import { createTenant } from '../dev/stack/serverCli';
import type { ApiProcess, ServerSettings } from '../dev/stack/serverProcesses';
import { startStack } from '../dev/stack/stack';
import { createTemporaryDirectory, type CleanupStack } from '../scripts/support/cleanup';
import type { RunningProcess } from '../scripts/support/processes';
import { startPostgresCluster, type PostgresCluster } from './postgresCluster';
import { startSimulatedDriver, type SimulatedDriver } from './simulatedDriver';

const USERNAMES = ['dana', 'omar', 'lee', 'noor'];

export interface Environment {
  cleanup: CleanupStack;
  cluster: PostgresCluster;
  /** MEDIA_DIRECTORY is a symbolic link, so that a fault can replace it atomically. */
  settings: ServerSettings;
  apis: ApiProcess[];
  worker: RunningProcess;
  inboxUrl: string;
  /** Emits `message` when the fake mail server or SMS gateway accepts one. */
  gatewayEvents: EventEmitter;
  dispatch: DispatchClient;
  drivers: SimulatedDriver[];
}

async function createMediaLink(cleanup: CleanupStack): Promise<string> {
  const directory = await createTemporaryDirectory(cleanup);
  const linkPath = path.join(directory, 'media');
  await mkdir(path.join(directory, 'files'));
  await symlink('files', linkPath);
  return linkPath;
}

export async function startEnvironment(cleanup: CleanupStack): Promise<Environment> {
  const cluster = await startPostgresCluster(cleanup);
  const gatewayEvents = new EventEmitter();
  const { settings, api, worker, inboxUrl, addApi } = await startStack(cleanup, {
    databaseUrl: cluster.databaseUrl,
    mediaDirectory: await createMediaLink(cleanup),
    onEmail: () => gatewayEvents.emit('message'),
    onSms: () => gatewayEvents.emit('message'),
  });
  const apis = [api, await addApi()];
  const { apiKey } = await createTenant(cluster.databaseUrl, SEED_TENANT);
  const dispatch = createDispatchClient(api.url, apiKey);

  const drivers: SimulatedDriver[] = [];
  for (const [index, username] of USERNAMES.entries()) {
    const email = `${username}@example.com`;
    await dispatch.upsertDriver({
      username,
      email,
      displayName: username,
      password: SEED_PASSWORD,
    });
    drivers.push(await startSimulatedDriver(cleanup, apis[index % apis.length]!.url, username));
  }
  return { cleanup, cluster, settings, apis, worker, inboxUrl, gatewayEvents, dispatch, drivers };
}
