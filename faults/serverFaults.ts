/** Each fault breaks one part of the server for `durationMs`, then restores it. */
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readlink, rename, symlink } from 'node:fs/promises';
import { devNull } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { waitForTasks } from '@/sync/concurrency';

import { startApi, startWorker } from '../dev/stack/serverProcesses';
import type { Environment } from './environment';
import type { ShutdownMode } from './postgresCluster';

/** Smaller than any image, so that each write stops partway. */
const FILE_SIZE_LIMIT_BYTES = 32;

type ServerFault = (environment: Environment, durationMs: number) => Promise<void>;

function createApiKill(apiIndex: number): ServerFault {
  return async ({ apis, cleanup, settings }, durationMs) => {
    const api = apis[apiIndex]!;
    await api.stop('SIGKILL');
    await sleep(durationMs);
    apis[apiIndex] = await startApi(cleanup, settings, api.port);
  };
}

/** Kills the worker between sending a message and recording the result, if it sends one in time. */
const killWorker: ServerFault = async (environment, durationMs) => {
  await waitForTasks([once(environment.gatewayEvents, 'message')], durationMs);
  await environment.worker.stop('SIGKILL');
  environment.worker = startWorker(environment.cleanup, environment.settings);
};

function createPostgresRestart(mode: ShutdownMode): ServerFault {
  return async ({ cluster }, durationMs) => {
    await cluster.stop(mode);
    await sleep(durationMs);
    await cluster.start();
  };
}

function setFileSizeLimit({ apis }: Environment, softLimit: number | 'unlimited'): void {
  for (const api of apis) {
    execFileSync('prlimit', [`--pid=${api.child.pid}`, `--fsize=${softLimit}:`]);
  }
}

/** A file size limit fails writes as a full disk does. It needs no mount, and applies to root. */
const fillMediaDirectory: ServerFault = async (environment, durationMs) => {
  setFileSizeLimit(environment, FILE_SIZE_LIMIT_BYTES);
  await sleep(durationMs);
  setFileSizeLimit(environment, 'unlimited');
};

async function replaceLink(linkPath: string, target: string): Promise<void> {
  await symlink(target, `${linkPath}.new`);
  await rename(`${linkPath}.new`, linkPath);
}

/** Root ignores file modes, but no user can create a file below a path that is not a directory. */
const makeMediaDirectoryUnwritable: ServerFault = async ({ settings }, durationMs) => {
  const target = await readlink(settings.MEDIA_DIRECTORY);
  await replaceLink(settings.MEDIA_DIRECTORY, devNull);
  await sleep(durationMs);
  await replaceLink(settings.MEDIA_DIRECTORY, target);
};

export const SERVER_FAULTS: Record<string, ServerFault> = {
  'Kill the first API process': createApiKill(0),
  'Kill the second API process': createApiKill(1),
  'Kill the worker': killWorker,
  'Restart PostgreSQL': createPostgresRestart('fast'),
  'Crash PostgreSQL': createPostgresRestart('immediate'),
  'Fill the media directory': fillMediaDirectory,
  'Make the media directory unwritable': makeMediaDirectoryUnwritable,
};
