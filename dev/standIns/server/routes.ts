import isEmpty from 'lodash/isEmpty';
import unionBy from 'lodash/unionBy';

import type { components } from '@/api/schema';
import type { MessageChannel } from '@/api/types';

import type { Account, Accounts } from './accounts';
import { ApiError } from './apiError';
import { storeUpload, type Uploads } from './media';
import { getOpChanges, type OpRequest } from './ops';
import type { Orders } from './orders';

type Schemas = components['schemas'];

export type Route =
  | 'HEAD /health'
  | 'POST /auth/login'
  | 'POST /auth/refresh'
  | 'POST /auth/logout'
  | 'GET /orders'
  | 'POST /ops'
  | 'POST /media'
  | 'GET /media/:id'
  | 'POST /orders/:id/email-pdf'
  | 'POST /orders/:id/sms-on-my-way'
  | 'PUT /shift'
  | 'POST /location';

export interface ApiRequest {
  route: Route;
  /** The value of `:id` in `route`, or the empty string. */
  pathId: string;
  params: { since?: number | null };
  accessToken: string;
  body: unknown;
}

export interface ApiResponse {
  status: number;
  contentType?: string;
  data: string | ArrayBuffer;
}

export interface Database {
  accounts: Accounts;
  orders: Orders;
  uploads: Uploads;
  appliedOps: OpRequest[];
}

const NO_CONTENT: ApiResponse = { status: 204, data: '' };

export function buildJsonResponse(body: object, status = 200): ApiResponse {
  return { status, contentType: 'application/json', data: JSON.stringify(body) };
}

function applyOp(database: Database, account: Account, op: OpRequest): ApiResponse {
  const { appliedOps, orders, uploads } = database;
  if (!appliedOps.some(({ id }) => id === op.id)) {
    const { order, reopenRevision } = orders.getDriverRow(account.user.id, op.payload.orderId);
    const changes = getOpChanges({ account, order, reopenRevision, uploads }, op);
    appliedOps.push(op);
    if (!isEmpty(changes)) orders.dispatch.updateOrder(order.id, changes);
  }
  return buildJsonResponse({ revision: orders.getRevision() });
}

function buildMessageOp({ body, pathId }: ApiRequest, channel: MessageChannel): OpRequest {
  const { id, requestedAt } = body as Schemas['MessageRequest'];
  return { id, kind: 'message', payload: { orderId: pathId, channel, requestedAt } };
}

async function routeRequest(database: Database, request: ApiRequest): Promise<ApiResponse> {
  const { accounts, orders, uploads } = database;
  const { route, body } = request;
  if (route === 'HEAD /health') return NO_CONTENT;
  if (route === 'POST /auth/login') {
    return buildJsonResponse(accounts.logIn(body as Schemas['LoginRequest']));
  }
  if (route === 'POST /auth/refresh') {
    const { refreshToken } = body as Schemas['RefreshTokenRequest'];
    return buildJsonResponse(accounts.refreshSession(refreshToken));
  }
  if (route === 'POST /auth/logout') {
    accounts.logOut((body as Schemas['RefreshTokenRequest']).refreshToken);
    return NO_CONTENT;
  }

  const account = accounts.authenticateToken(request.accessToken);
  switch (route) {
    case 'GET /orders':
      return buildJsonResponse(orders.getDelta(account.user.id, request.params.since ?? 0));
    case 'POST /ops':
      return applyOp(database, account, body as OpRequest);
    case 'POST /orders/:id/email-pdf':
      return applyOp(database, account, buildMessageOp(request, 'Email'));
    case 'POST /orders/:id/sms-on-my-way':
      return applyOp(database, account, buildMessageOp(request, 'Sms'));
    case 'POST /media': {
      const remoteKey = await storeUpload(uploads, account.user.id, body as FormData);
      return buildJsonResponse({ remoteKey });
    }
    case 'GET /media/:id': {
      const upload = uploads.get(request.pathId);
      if (!upload) throw new ApiError(404, 'media_not_found');
      return { status: 200, contentType: upload.contentType, data: upload.bytes.buffer };
    }
    case 'PUT /shift': {
      const { onClock, sharing } = body as Schemas['ShiftRequest'];
      account.shift = { onClock, sharing };
      return NO_CONTENT;
    }
    case 'POST /location':
      account.pings = unionBy(account.pings, (body as Schemas['LocationRequest']).pings, 'at');
      return NO_CONTENT;
    default:
      throw new ApiError(404, 'not_found');
  }
}

export function handleRequest(database: Database, request: ApiRequest): Promise<ApiResponse> {
  return routeRequest(database, request).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    return buildJsonResponse(error.body, error.status);
  });
}
