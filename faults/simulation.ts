/** Runs the drivers, the back office and the faults concurrently. */
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import times from 'lodash/times';

import { runDispatchAction } from './dispatchActions';
import { runDriverAction } from './driverActions';
import type { Environment } from './environment';
import { PHONE_FAULTS } from './phoneFaults';
import { createRandom, type Random } from './random';
import { SERVER_FAULTS } from './serverFaults';

type Range = [min: number, max: number];

/** Each round injects every server fault once. */
const ROUND_COUNT = 2;
const ACTION_INTERVAL_MS: Range = [50, 500];
const FAULT_DURATION_MS: Range = [300, 2000];
const FAULT_INTERVAL_MS: Range = [1000, 3500];

async function injectServerFaults(
  environment: Environment,
  random: Random,
  signal: AbortSignal,
): Promise<void> {
  const rounds = times(ROUND_COUNT, () => random.shuffleItems(Object.entries(SERVER_FAULTS)));
  for (const [description, injectFault] of rounds.flat()) {
    if (signal.aborted) return;
    console.log(`  ${description}`);
    await injectFault(environment, random.getInteger(...FAULT_DURATION_MS));
    await sleep(random.getInteger(...FAULT_INTERVAL_MS));
    for (const { name, isRunning } of [...environment.apis, environment.worker]) {
      assert(isRunning(), `${name} exited although it was not killed`);
    }
  }
}

/** Settles once every task has stopped, so that no fault restarts a process after the clean-up. */
export async function runSimulation(
  environment: Environment,
  seed: string,
  interruptSignal: AbortSignal,
): Promise<void> {
  const endController = new AbortController();
  const signal = AbortSignal.any([interruptSignal, endController.signal]);

  async function repeatStep(
    streamName: string,
    intervalMs: Range,
    runStep: (random: Random) => Promise<void>,
  ): Promise<void> {
    for (let stepIndex = 0; !signal.aborted; stepIndex += 1) {
      const random = createRandom(seed, `${streamName} ${stepIndex}`);
      await sleep(random.getInteger(...intervalMs));
      await runStep(random);
    }
  }

  const tasks = [
    injectServerFaults(environment, createRandom(seed, 'server faults'), signal),
    repeatStep('dispatch', ACTION_INTERVAL_MS, (random) => runDispatchAction(environment, random)),
    ...environment.drivers.flatMap((driver) => [
      repeatStep(`${driver.username} actions`, ACTION_INTERVAL_MS, (random) =>
        runDriverAction(driver, random),
      ),
      repeatStep(`${driver.username} faults`, FAULT_INTERVAL_MS, (random) =>
        random.pickItem(PHONE_FAULTS)(driver, random.getInteger(...FAULT_DURATION_MS)),
      ),
    ]),
  ];
  await Promise.allSettled(tasks.map((task) => task.finally(() => endController.abort())));
  interruptSignal.throwIfAborted();
  await Promise.all(tasks);
}
