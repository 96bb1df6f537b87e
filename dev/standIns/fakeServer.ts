import { createAccounts, type Accounts } from './server/accounts';
import { createOrders, type Dispatch, type Orders } from './server/orders';
import { handleRequest, type Database } from './server/routes';
import { createTransport, type Transport } from './server/transport';

/** The driver API in memory, behind an axios adapter, with the back office's controls. */
export type FakeServer = Transport &
  Dispatch &
  Pick<Accounts, 'addAccount' | 'getAccount' | 'expireAccessTokens' | 'revokeSessions'> &
  Pick<Orders, 'onPush'> &
  Pick<Database, 'appliedOps' | 'uploads'>;

export function createFakeServer(): FakeServer {
  const accounts = createAccounts();
  const orders = createOrders();
  const database: Database = { accounts, orders, uploads: new Map(), appliedOps: [] };
  return {
    ...createTransport((request) => handleRequest(database, request)),
    ...accounts,
    ...orders.dispatch,
    onPush: orders.onPush,
    appliedOps: database.appliedOps,
    uploads: database.uploads,
  };
}
