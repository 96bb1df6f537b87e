/** What must be true after the faults. Each function throws an AssertionError otherwise. */
import assert from 'node:assert/strict';

import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { ServerOrder } from '@/api/types';
import { isQueuedOp, isRejectedOp, type Op } from '@/lib/ops';

import { queryDatabase } from '../dev/stack/database';
import { fetchInbox } from '../dev/stack/fakeMessageServer';
import type { Environment } from './environment';

/** The conflicts that dispatch or another driver can cause. No fault may cause a rejection. */
const CONFLICT_CODE_PATTERN =
  /^(order_already_final|order_reopened|order_not_assigned|sms_rate_limited|email_rate_limited)$/;
const TIMESTAMP_FIELD_PATTERN = /^at$|At$/;

function describeOp({ kind, id, orderNumber, state, lastError }: Op): string {
  return `${kind} op ${id} of order ${orderNumber} (state ${state}, lastError ${lastError})`;
}

function describeStop({
  orderNumber,
  status,
}: Pick<ServerOrder, 'orderNumber' | 'status'>): string {
  return `Order ${orderNumber} is ${status}`;
}

function listRecords(order: ServerOrder): { id: string }[] {
  const { notes, photos, signatures, clockEvents, outcomes, messages } = order;
  return [...notes, ...photos, ...signatures, ...clockEvents, ...outcomes, ...messages];
}

/** The app and the server write the same time with different numbers of decimals. */
function parseTimestamps(fields: object): object {
  return mapValues(fields, (value: string, name) =>
    TIMESTAMP_FIELD_PATTERN.test(name) ? Date.parse(value) : value,
  );
}

function assertRecordMatchesOp(record: object, op: Op): void {
  const expectedFields = omit(op.payload, 'orderRevision');
  const storedFields = pick(record, Object.keys(expectedFields));
  assert.deepEqual(parseTimestamps(storedFields), parseTimestamps(expectedFields));
}

export function assertQueuesAreEmpty({ drivers }: Environment): void {
  const queuedOps = drivers.flatMap(({ app }) => app.store.getState().ops.filter(isQueuedOp));
  assert.deepEqual(queuedOps.map(describeOp), []);
}

export async function assertRoutesMatch({ dispatch, drivers }: Environment): Promise<void> {
  for (const { app } of drivers) {
    const orderIds = await dispatch.getRoute(app.driverId);
    const serverRoute = await Promise.all(orderIds.map(dispatch.getOrder));
    const { openOrders, route } = app.store.getState();
    assert.deepEqual(openOrders.map(describeStop), serverRoute.map(describeStop));
    // `openOrders` adds rejected and cancelled ops, which only the phone has, to these.
    const storedRoute = orderIds.map((orderId) => omit(route.orders[orderId], 'unlistedAt'));
    assert.deepEqual(storedRoute, serverRoute);
  }
}

export async function assertMessagesAreFinal({ dispatch }: Environment): Promise<void> {
  const messages = (await dispatch.listOrders()).flatMap((order) => order.messages);
  const queuedMessages = messages.filter(({ status }) => status === 'Queued');
  assert.deepEqual(queuedMessages, []);
}

/** The gateway can have more, because a worker that is killed after a send repeats it. */
export async function assertSentMessagesArrived(environment: Environment): Promise<void> {
  const { emails, smsMessages } = await fetchInbox(environment.inboxUrl);
  const messages = (await environment.dispatch.listOrders()).flatMap((order) => order.messages);
  const sentMessages = messages.filter(({ status }) => status === 'Sent');
  const { Email = [], Sms = [] } = groupBy(sentMessages, 'channel');
  assert(emails.length >= Email.length, `${emails.length} of ${Email.length} Sent emails arrived`);
  assert(smsMessages.length >= Sms.length, `${smsMessages.length} of ${Sms.length} texts arrived`);
}

export async function assertOpsAreStoredOnce(environment: Environment): Promise<void> {
  const { cluster, dispatch, drivers } = environment;
  const records = (await dispatch.listOrders()).flatMap(listRecords);
  // A markOnTruck op adds no record to its order.
  const markQuery = "SELECT id FROM applied_ops WHERE kind = 'markOnTruck'";
  const { rows: marks } = await queryDatabase(cluster.databaseUrl, markQuery);
  const recordsById = groupBy([...records, ...marks], 'id');

  for (const { app, savedOpsById } of drivers) {
    for (const op of savedOpsById.values()) {
      const opRecords = recordsById[op.id] ?? [];
      const message = `The server has ${opRecords.length} records of ${describeOp(op)}`;
      const isOnPhone = app.store.getState().ops.some(({ id }) => id === op.id);
      if (isOnPhone && isRejectedOp(op)) {
        assert.match(String(op.lastError), CONFLICT_CODE_PATTERN, message);
        assert.equal(opRecords.length, 0, message);
      } else if (op.state === 'Cancelled') {
        // The server can have accepted the text in a request whose response was lost.
        assert(opRecords.length <= 1, message);
      } else {
        assert.equal(opRecords.length, 1, message);
        if (op.kind !== 'markOnTruck') assertRecordMatchesOp(opRecords[0], op);
      }
    }
  }
}

export async function assertRecordsHaveOps({ dispatch, drivers }: Environment): Promise<void> {
  const opIds = new Set(drivers.flatMap(({ savedOpsById }) => [...savedOpsById.keys()]));
  const records = (await dispatch.listOrders()).flatMap(listRecords);
  const recordsWithoutOp = records.filter(({ id }) => !opIds.has(id));
  assert.deepEqual(recordsWithoutOp, []);
}

export async function assertImagesMatch({ dispatch, drivers }: Environment): Promise<void> {
  const bytesByOpId = new Map(drivers.flatMap((driver) => [...driver.capturedBytesByOpId]));
  for (const { photos, signatures } of await dispatch.listOrders()) {
    for (const { id, remoteKey } of [...photos, ...signatures]) {
      const storedBytes = new Uint8Array(await dispatch.downloadMedia(remoteKey));
      assert.deepEqual(storedBytes, bytesByOpId.get(id), `The image of op ${id} differs`);
    }
  }
}

export async function assertNoInternalErrors({ drivers }: Environment): Promise<void> {
  const internalErrorUrls = drivers.flatMap((driver) => driver.internalErrorUrls);
  assert.deepEqual(internalErrorUrls, []);
}
