/** What the back office does to the routes while the drivers work on them. */
import uniqueId from 'lodash/uniqueId';

import { EXTRA_STOPS } from '../dev/seed/stops';
import type { DispatchClient, Schemas } from '../dev/stack/dispatchClient';
import type { Environment } from './environment';
import type { Random } from './random';

const ROUTE_LENGTH = 8;
/** The server is down, or a driver closed the order first. */
const EXPECTED_ERROR_PATTERN =
  /fetch failed|terminated|database_unavailable|order_already_final|order_removed/;

interface DispatchContext {
  dispatch: DispatchClient;
  random: Random;
  driverId: string;
  /** An order on any driver's phone. */
  orderId: string;
}

type DispatchAction = (context: DispatchContext) => Promise<unknown>;

function buildOrder(random: Random, orderNumber = uniqueId()): Schemas['OrderRequest'] {
  return { ...random.pickItem(EXTRA_STOPS), orderNumber };
}

/** Adds new orders until the driver has ROUTE_LENGTH stops, and shuffles the route. */
export async function planRoute({
  dispatch,
  random,
  driverId,
}: Omit<DispatchContext, 'orderId'>): Promise<void> {
  const orderIds = await dispatch.getRoute(driverId);
  while (orderIds.length < ROUTE_LENGTH) {
    orderIds.push(await dispatch.upsertOrder(buildOrder(random)));
  }
  await dispatch.setRoute(driverId, random.shuffleItems(orderIds));
}

const DISPATCH_ACTIONS: DispatchAction[] = [
  planRoute,
  ({ dispatch, random, driverId }) => dispatch.addStop(driverId, buildOrder(random), 1),
  ({ dispatch, orderId, driverId }) => dispatch.assignOrder(orderId, driverId, 1),
  ({ dispatch, orderId }) => dispatch.unassignOrder(orderId),
  async ({ dispatch, orderId, driverId }) => {
    await dispatch.reopenOrder(orderId);
    await dispatch.assignOrder(orderId, driverId);
  },
  async ({ dispatch, random, orderId }) => {
    const { orderNumber } = await dispatch.getOrder(orderId);
    await dispatch.upsertOrder(buildOrder(random, orderNumber));
  },
];

export async function runDispatchAction(
  { dispatch, drivers }: Environment,
  random: Random,
): Promise<void> {
  const runAction = random.pickItem(DISPATCH_ACTIONS);
  const { driverId } = random.pickItem(drivers).app;
  // A driver's next and last stops are those whose ops can conflict with the change.
  const { openOrders, closedOrders } = random.pickItem(drivers).app.store.getState();
  const order = random.pickItem([...openOrders.slice(0, 2), ...closedOrders.slice(0, 2)]);
  try {
    await runAction({ dispatch, random, driverId, orderId: order.id });
  } catch (error) {
    if (!EXPECTED_ERROR_PATTERN.test(String(error))) throw error;
  }
}
