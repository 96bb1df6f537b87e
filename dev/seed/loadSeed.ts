import type { DispatchClient } from '../stack/dispatchClient';
import { IDLE_DRIVER, INACTIVE_DRIVER, ROUTE_DRIVER, SEED_PASSWORD } from './shop';
import { SEED_STOPS } from './stops';

/** Creates the seeded drivers and route, or restores them. An order keeps its history. */
export async function loadSeed(dispatch: DispatchClient): Promise<void> {
  const [routeDriver] = await Promise.all([
    dispatch.upsertDriver({ ...ROUTE_DRIVER, password: SEED_PASSWORD }),
    dispatch.upsertDriver({ ...IDLE_DRIVER, password: SEED_PASSWORD }),
    dispatch.upsertDriver({ ...INACTIVE_DRIVER, password: SEED_PASSWORD }),
  ]);

  // The upsert and route calls both leave a finished order unchanged.
  for (const { id, status } of await dispatch.listOrders()) {
    if (status !== 'Ready' && status !== 'OnTruck') await dispatch.reopenOrder(id);
  }
  await dispatch.createRoute(routeDriver.id, SEED_STOPS);
}
