/** Usage: npm run test:faults -- [--seed SEED]. The seed fixes the choices, not their timing. */
import { AssertionError } from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import countBy from 'lodash/countBy';

import { runWithCleanup } from '../scripts/support/cleanup';
import { runScript, ScriptError } from '../scripts/support/script';
import { planRoute } from './dispatchActions';
import { startEnvironment, type Environment } from './environment';
import * as invariants from './invariants';
import { createRandom } from './random';
import { runSimulation } from './simulation';

/** Longer than a killed worker's lease of 30 s plus a socket's reconnect delay of up to 60 s. */
const SYNC_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

const FINAL_CHECKS = {
  'Every saved op is stored once, or is shown as rejected': invariants.assertOpsAreStoredOnce,
  'Every record comes from a saved op': invariants.assertRecordsHaveOps,
  'Every image matches byte for byte': invariants.assertImagesMatch,
  'Every Sent message reached its gateway': invariants.assertSentMessagesArrived,
  'No response had status 500': invariants.assertNoInternalErrors,
};

/** Replaces the default exit on a signal, which would leave PostgreSQL running. */
function createInterruptSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.on(signalName, () => controller.abort(new ScriptError(`Stopped by ${signalName}.`)));
  }
  return controller.signal;
}

async function waitUntilSynced(environment: Environment, signal: AbortSignal): Promise<void> {
  const deadlineMs = performance.now() + SYNC_TIMEOUT_MS;
  while (true) {
    signal.throwIfAborted();
    try {
      invariants.assertQueuesAreEmpty(environment);
      await invariants.assertMessagesAreFinal(environment);
      await invariants.assertRoutesMatch(environment);
      return;
    } catch (error) {
      if (!(error instanceof AssertionError) || performance.now() > deadlineMs) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function planRoutes({ dispatch, drivers }: Environment, seed: string): Promise<void> {
  const random = createRandom(seed, 'routes');
  for (const { app } of drivers) await planRoute({ dispatch, random, driverId: app.driverId });
}

async function printTotals({ dispatch, drivers }: Environment): Promise<void> {
  const ops = drivers.flatMap(({ savedOpsById }) => [...savedOpsById.values()]);
  const messages = (await dispatch.listOrders()).flatMap((order) => order.messages);
  console.log({
    opsByKind: countBy(ops, 'kind'),
    opsByResult: countBy(ops, (op) => op.lastError ?? op.state),
    messagesByResult: countBy(messages, (message) => message.error ?? message.status),
  });
}

runScript(() =>
  runWithCleanup(async (cleanup) => {
    const { seed } = parseArgs({ options: { seed: { type: 'string', default: '1' } } }).values;
    const signal = createInterruptSignal();
    const environment = await startEnvironment(cleanup);
    await planRoutes(environment, seed);
    await waitUntilSynced(environment, signal);

    console.log(`Injecting faults with seed ${seed}. The server logs those that it notices.`);
    await runSimulation(environment, seed, signal);

    // The queue's backoff can have reached 300 s. Pulls and sockets must recover unaided.
    for (const { app } of environment.drivers) app.sync.retryOps();
    await waitUntilSynced(environment, signal);
    await printTotals(environment);
    console.log("✓ Every queue is empty, every message is final, every route equals the server's");
    for (const [description, assertInvariant] of Object.entries(FINAL_CHECKS)) {
      await assertInvariant(environment);
      console.log(`✓ ${description}`);
    }
  }),
);
