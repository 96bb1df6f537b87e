import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import type { CleanupStack } from '../../scripts/support/cleanup';
import { startProcess, type RunningProcess } from '../../scripts/support/processes';
import { buildPythonCommand } from '../../scripts/support/python';
import { ScriptError } from '../../scripts/support/script';
import { LOOPBACK_HOST } from './loopback';

const START_TIMEOUT_MS = 90_000;
const HEALTH_POLL_INTERVAL_MS = 100;
const INFO_LOG_FIELD = '"level": "info"';

export type ServerSettings = {
  DATABASE_URL: string;
  JWT_SECRET: string;
  PUBLIC_URL: string;
  MEDIA_DIRECTORY: string;
  SMTP_URL: string;
  SMS_GATEWAY_URL: string;
  CORS_ORIGINS: string;
};

export interface ApiProcess extends RunningProcess {
  port: number;
  url: string;
}

/** Starts `curbline`, and prints its warnings and errors but not its request log. */
function startServerProcess(
  cleanup: CleanupStack,
  settings: ServerSettings,
  args: string[],
): RunningProcess {
  const command = buildPythonCommand('curbline', args, settings);
  const serverProcess = startProcess(command, ['ignore', 'pipe', 'inherit']);
  cleanup.add(serverProcess.stop);
  createInterface(serverProcess.child.stdout!).on('line', (line) => {
    if (!line.includes(INFO_LOG_FIELD)) console.error(`[curbline ${args[0]}] ${line}`);
  });
  return serverProcess;
}

export function isApiHealthy(apiUrl: string, signal?: AbortSignal): Promise<boolean> {
  return fetch(`${apiUrl}/health`, { signal }).then(
    (response) => response.ok,
    () => false,
  );
}

async function waitUntilHealthy(api: ApiProcess): Promise<void> {
  const timeout = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await isApiHealthy(api.url, timeout))) {
    if (!api.isRunning()) throw new ScriptError(`${api.name} exited during start-up.`);
    if (timeout.aborted) {
      throw new ScriptError(`${api.url}/health did not succeed within ${START_TIMEOUT_MS} ms.`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

/** Starts one API process, and resolves when it serves requests. */
export async function startApi(
  cleanup: CleanupStack,
  settings: ServerSettings,
  port: number,
  host: string = LOOPBACK_HOST,
): Promise<ApiProcess> {
  const api = {
    ...startServerProcess(cleanup, settings, ['serve', `--host=${host}`, `--port=${port}`]),
    port,
    url: `http://${LOOPBACK_HOST}:${port}`,
  };
  await waitUntilHealthy(api);
  return api;
}

export function startWorker(cleanup: CleanupStack, settings: ServerSettings): RunningProcess {
  return startServerProcess(cleanup, settings, ['worker']);
}
