import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/api/types';
import type { Device } from '@/device/device';
import { applyOps } from '@/lib/applyOps';
import { RuleError } from '@/lib/errors';
import { INITIAL_OP_PROGRESS, type Op, type OpContent } from '@/lib/ops';
import { listClosedOrders, listOpenOrders } from '@/lib/orders';

import { readDriverData, writeDriverData, type DriverData } from './driverData';
import type { DriverState, DriverStatus, OrderViews } from './driverState';
import { openEncryptedStorage } from './encryptedStorage';
import { requireOrder } from './selectors';

// Android writes a row above 2 MB but cannot read it back. This leaves room for base64, and for
// the keys and error codes that the sender adds. It is about 4,000 ops.
const MAX_QUEUE_BYTES = 1_200_000;

/** An op with no `id` gets a new one. */
export type OpDraft = OpContent & { id?: string };

type DataChanges = Partial<DriverData>;

export interface UpdateOptions {
  /** Publishes the changes although the write fails. The record's next change then stores them. */
  isWriteOptional?: boolean;
}

export interface DriverStore extends Omit<StoreApi<DriverState>, 'setState'> {
  /** Under the store's lock: computes changes, writes them, and only then publishes them. */
  updateData(
    getChanges: (state: DriverState) => DataChanges | Promise<DataChanges>,
    options?: UpdateOptions,
  ): Promise<void>;
  /** The only way to add ops. `buildOps` checks its rule under the lock and may throw. */
  appendOps(buildOps: (state: DriverState) => OpDraft[]): Promise<void>;
  setStatus(status: Partial<DriverStatus>): void;
  /** Resolves after the updates already requested. Every later update rejects. */
  close(): Promise<void>;
}

function deriveOrderViews({ route, ops }: DriverData, driverId: string): OrderViews {
  const orders = applyOps(route.orders, ops, driverId);
  return { orders, openOrders: listOpenOrders(orders), closedOrders: listClosedOrders(orders) };
}

function assertQueueFits(ops: Op[]): void {
  if (new TextEncoder().encode(JSON.stringify(ops)).length > MAX_QUEUE_BYTES) {
    throw new RuleError('This phone is holding too much unsent work. Connect to send it first.');
  }
}

export async function openDriverStore(device: Device, session: Session): Promise<DriverStore> {
  const driverId = session.user.id;
  const storage = await openEncryptedStorage(device, driverId);
  const data = await readDriverData(storage);
  const { setState, ...readonlyStore } = createStore<DriverState>(() => ({
    ...data,
    ...deriveOrderViews(data, driverId),
    session,
    isOnline: device.network.isOnline(),
    inFlightOpId: null,
    hasPullFailed: false,
    locationAccess: null,
    notificationPermission: null,
    notices: [],
    screenRequest: null,
  }));
  const mutex = new Mutex();
  let isClosed = false;

  const updateData: DriverStore['updateData'] = (getChanges, { isWriteOptional } = {}) =>
    mutex.runExclusive(async () => {
      if (isClosed) throw new Error(`The store of driver ${driverId} is closed`);
      const state = readonlyStore.getState();
      const changes = await getChanges(state);
      const changedData = { ...state, ...changes };
      await writeDriverData(storage, changedData, state).catch((error: unknown) => {
        if (!isWriteOptional) throw error;
      });
      const hasOrderChanges = changes.route !== undefined || changes.ops !== undefined;
      setState({ ...changes, ...(hasOrderChanges && deriveOrderViews(changedData, driverId)) });
    });

  const appendOps: DriverStore['appendOps'] = (buildOps) =>
    updateData((state) => {
      const newOps = buildOps(state).map((draft): Op => ({
        ...draft,
        ...INITIAL_OP_PROGRESS,
        id: draft.id ?? device.cryptography.createUuid(),
        orderNumber: requireOrder(state, draft.payload.orderId).orderNumber,
      }));
      if (newOps.length === 0) return {};
      const ops = [...state.ops, ...newOps];
      assertQueueFits(ops);
      return { ops };
    });

  function close(): Promise<void> {
    return mutex.runExclusive(() => {
      isClosed = true;
    });
  }

  return { ...readonlyStore, updateData, appendOps, setStatus: setState, close };
}
