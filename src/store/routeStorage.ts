import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import range from 'lodash/range';

import { haveSameItems } from '@/lib/arrays';
import type { StoredOrder } from '@/lib/orders';
import { EMPTY_ROUTE, type StoredRoute } from '@/lib/route';

import type { EncryptedStorage } from './encryptedStorage';

// Android cannot read a row above 2 MB, which 500 stops with many items exceed. Sharding also
// means that a change to one order encrypts and writes one sixteenth of the route.
const SHARD_COUNT = 16;
const SHARD_INDEXES = range(SHARD_COUNT);
const REVISION_RECORD = 'route.revision';

function getShardRecordName(shardIndex: number): string {
  return `route.orders.${shardIndex}`;
}

function groupOrdersByShard(route: StoredRoute): Record<number, StoredOrder[]> {
  return groupBy(route.orders, ({ id }) => parseInt(id.slice(-1), 36) % SHARD_COUNT);
}

/** An unreadable route resolves to the empty one, which makes the next pull fetch all of it. */
export async function readRoute(storage: EncryptedStorage): Promise<StoredRoute> {
  try {
    const revision = await storage.readRecord<number>(REVISION_RECORD);
    if (revision === null) return EMPTY_ROUTE;
    const shards = await Promise.all(
      SHARD_INDEXES.map((index) => storage.readRecord<StoredOrder[]>(getShardRecordName(index))),
    );
    if (!shards.every((shard) => shard !== null)) return EMPTY_ROUTE;
    return { revision, orders: keyBy(shards.flat(), (order) => order.id) };
  } catch {
    return EMPTY_ROUTE;
  }
}

/** Writes the changed shards and then the revision, so an interrupted write is pulled again. */
export async function writeRoute(
  storage: EncryptedStorage,
  route: StoredRoute,
  previousRoute: StoredRoute,
): Promise<void> {
  const shards = groupOrdersByShard(route);
  const previousShards = groupOrdersByShard(previousRoute);
  for (const shardIndex of SHARD_INDEXES) {
    const orders = shards[shardIndex] ?? [];
    const isStored =
      previousRoute.revision !== null && haveSameItems(orders, previousShards[shardIndex] ?? []);
    if (!isStored) await storage.writeRecord(getShardRecordName(shardIndex), orders);
  }
  if (route.revision !== previousRoute.revision) {
    await storage.writeRecord(REVISION_RECORD, route.revision);
  }
}
