/** The back office's side of the API, typed from the server's OpenAPI document. */
import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/api/schema';

export type Schemas = components['schemas'];

export interface DispatchClient {
  upsertDriver(driver: Schemas['DriverRequest']): Promise<Schemas['DriverResponse']>;
  listDrivers(): Promise<Schemas['DriverResponse'][]>;
  getDriver(driverId: string): Promise<Schemas['DriverResponse']>;
  /** Returns the pings from 12 hours before now until 12 hours after now. */
  listPings(driverId: string): Promise<Schemas['PingResponse'][]>;
  upsertOrders(orders: Schemas['OrderRequest'][]): Promise<Schemas['OrderUpsertResult'][]>;
  /** Returns the order's id. */
  upsertOrder(order: Schemas['OrderRequest']): Promise<string>;
  listOrders(): Promise<Schemas['OrderResponse'][]>;
  getOrder(orderId: string): Promise<Schemas['OrderResponse']>;
  reopenOrder(orderId: string): Promise<Schemas['RevisionResponse']>;
  /** Returns the ids of the driver's open orders, by sequence. */
  getRoute(driverId: string): Promise<string[]>;
  setRoute(driverId: string, orderIds: string[]): Promise<Schemas['RouteUpdateResponse']>;
  /** Upserts `orders`, makes them the driver's whole route, and returns their ids. */
  createRoute(driverId: string, orders: Schemas['OrderRequest'][]): Promise<string[]>;
  assignOrder(
    orderId: string,
    driverId: string,
    sequence?: number,
  ): Promise<Schemas['RevisionResponse']>;
  unassignOrder(orderId: string): Promise<Schemas['RevisionResponse']>;
  /** Upserts `order`, assigns it to the driver (last by default), and returns its id. */
  addStop(driverId: string, order: Schemas['OrderRequest'], sequence?: number): Promise<string>;
  downloadMedia(remoteKey: string): Promise<Buffer>;
  downloadPdf(orderId: string): Promise<Buffer>;
}

const PING_WINDOW_MS = 12 * 60 * 60 * 1000;

async function readBody<Body>(
  request: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await request;
  if (data === undefined) {
    throw new Error(`${response.url} responded with ${response.status}: ${JSON.stringify(error)}`);
  }
  return data;
}

function buildDriverParams(driverId: string): { path: { driver_id: string } } {
  return { path: { driver_id: driverId } };
}

function buildOrderParams(orderId: string): { path: { order_id: string } } {
  return { path: { order_id: orderId } };
}

async function listOrdersSince(
  http: Client<paths>,
  since: number,
): Promise<Schemas['OrderResponse'][]> {
  const page = await readBody(http.GET('/dispatch/orders', { params: { query: { since } } }));
  const laterOrders = page.hasMore ? await listOrdersSince(http, page.revision) : [];
  return [...page.orders, ...laterOrders];
}

export function createDispatchClient(apiUrl: string, apiKey: string): DispatchClient {
  const http = createClient<paths>({ baseUrl: apiUrl, headers: { 'X-API-Key': apiKey } });

  const client: DispatchClient = {
    upsertDriver(driver) {
      return readBody(http.POST('/dispatch/drivers', { body: driver }));
    },
    async listDrivers() {
      return (await readBody(http.GET('/dispatch/drivers'))).drivers;
    },
    async getDriver(driverId) {
      const driver = (await client.listDrivers()).find(({ id }) => id === driverId);
      if (!driver) throw new Error(`No driver has id ${driverId}`);
      return driver;
    },
    async listPings(driverId) {
      const now = Date.now();
      const from = new Date(now - PING_WINDOW_MS).toISOString();
      const to = new Date(now + PING_WINDOW_MS).toISOString();
      const params = { ...buildDriverParams(driverId), query: { from, to } };
      const request = http.GET('/dispatch/drivers/{driver_id}/locations', { params });
      return (await readBody(request)).pings;
    },
    async upsertOrders(orders) {
      return (await readBody(http.POST('/dispatch/orders', { body: { orders } }))).orders;
    },
    async upsertOrder(order) {
      return (await client.upsertOrders([order]))[0]!.id;
    },
    listOrders() {
      return listOrdersSince(http, 0);
    },
    getOrder(orderId) {
      const params = buildOrderParams(orderId);
      return readBody(http.GET('/dispatch/orders/{order_id}', { params }));
    },
    reopenOrder(orderId) {
      const params = buildOrderParams(orderId);
      return readBody(http.POST('/dispatch/orders/{order_id}/reopen', { params }));
    },
    async getRoute(driverId) {
      const params = buildDriverParams(driverId);
      return (await readBody(http.GET('/dispatch/drivers/{driver_id}/route', { params }))).orderIds;
    },
    setRoute(driverId, orderIds) {
      const options = { params: buildDriverParams(driverId), body: { orderIds } };
      return readBody(http.PUT('/dispatch/drivers/{driver_id}/route', options));
    },
    async createRoute(driverId, orders) {
      const orderIds = (await client.upsertOrders(orders)).map(({ id }) => id);
      await client.setRoute(driverId, orderIds);
      return orderIds;
    },
    assignOrder(orderId, driverId, sequence) {
      const options = { params: buildOrderParams(orderId), body: { driverId, sequence } };
      return readBody(http.PUT('/dispatch/orders/{order_id}/assignment', options));
    },
    unassignOrder(orderId) {
      const params = buildOrderParams(orderId);
      return readBody(http.DELETE('/dispatch/orders/{order_id}/assignment', { params }));
    },
    async addStop(driverId, order, sequence) {
      const orderId = await client.upsertOrder(order);
      await client.assignOrder(orderId, driverId, sequence);
      return orderId;
    },
    async downloadMedia(remoteKey) {
      const params = { path: { remote_key: remoteKey } };
      const request = http.GET('/dispatch/media/{remote_key}', { params, parseAs: 'arrayBuffer' });
      return Buffer.from(await readBody(request));
    },
    async downloadPdf(orderId) {
      const options = { params: buildOrderParams(orderId), parseAs: 'arrayBuffer' } as const;
      return Buffer.from(await readBody(http.GET('/dispatch/orders/{order_id}/pdf', options)));
    },
  };
  return client;
}
