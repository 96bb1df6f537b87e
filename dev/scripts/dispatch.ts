/** `npm run dispatch`: changes the seeded driver's route as a back office would. */
import { runScript, ScriptError } from '../../scripts/support/script';
import { loadSeed } from '../seed/loadSeed';
import { ROUTE_DRIVER } from '../seed/shop';
import { EXTRA_STOPS, SEED_STOPS } from '../seed/stops';
import { createDispatchClient, type DispatchClient } from '../stack/dispatchClient';
import { isApiHealthy } from '../stack/serverProcesses';
import { readDispatchConnection } from './devFiles';

const EXTRA_ORDER_NUMBER_BASE = 10_500;

const USAGE = `Usage: npm run dispatch -- <command>

  assign   Add a new order at the top of the route
  reorder  Move the last stop to the top
  remove   Remove the first stop
  reset    Restore the seeded route`;

/** Changes the route, and returns a description of the change. */
type DispatchCommand = (dispatch: DispatchClient, driverId: string) => Promise<string>;

async function describeOrder(dispatch: DispatchClient, orderId: string): Promise<string> {
  const { orderNumber, customerName } = await dispatch.getOrder(orderId);
  return `#${orderNumber} (${customerName})`;
}

async function assignNewOrder(dispatch: DispatchClient, driverId: string): Promise<string> {
  const orderCount = (await dispatch.listOrders()).length;
  const orderId = await dispatch.upsertOrder({
    ...EXTRA_STOPS[orderCount % EXTRA_STOPS.length]!,
    orderNumber: String(EXTRA_ORDER_NUMBER_BASE + orderCount),
  });
  await dispatch.setRoute(driverId, [orderId, ...(await dispatch.getRoute(driverId))]);
  return `Assigned ${await describeOrder(dispatch, orderId)} as the first stop.`;
}

async function moveLastStopToTop(dispatch: DispatchClient, driverId: string): Promise<string> {
  const orderIds = await dispatch.getRoute(driverId);
  const lastOrderId = orderIds.pop();
  if (!lastOrderId) return 'The route has no stop to move.';
  await dispatch.setRoute(driverId, [lastOrderId, ...orderIds]);
  return `Moved ${await describeOrder(dispatch, lastOrderId)} to the top.`;
}

async function removeFirstStop(dispatch: DispatchClient, driverId: string): Promise<string> {
  const [firstOrderId] = await dispatch.getRoute(driverId);
  if (!firstOrderId) return 'The route has no stop to remove.';
  await dispatch.unassignOrder(firstOrderId);
  return `Removed ${await describeOrder(dispatch, firstOrderId)}.`;
}

async function resetRoute(dispatch: DispatchClient): Promise<string> {
  await loadSeed(dispatch);
  return `Restored the ${SEED_STOPS.length} seeded stops.`;
}

const COMMANDS = new Map<string, DispatchCommand>([
  ['assign', assignNewOrder],
  ['reorder', moveLastStopToTop],
  ['remove', removeFirstStop],
  ['reset', resetRoute],
]);

runScript(async () => {
  const changeRoute = COMMANDS.get(process.argv[2] ?? '');
  if (!changeRoute) throw new ScriptError(USAGE);

  const connection = readDispatchConnection();
  if (!connection || !(await isApiHealthy(connection.apiUrl))) {
    throw new ScriptError('The dev server is not running. Start it with `npm run dev`.');
  }
  const dispatch = createDispatchClient(connection.apiUrl, connection.apiKey);
  const driver = await dispatch.upsertDriver(ROUTE_DRIVER);
  console.log(await changeRoute(dispatch, driver.id));
});
