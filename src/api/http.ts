import {
  create,
  HttpStatusCode,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { RejectionError, TransientError } from '@/lib/errors';
import { SECOND_MS } from '@/lib/time';

import type { ErrorBody } from './types';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface HttpOptions {
  apiUrl: string;
  /** Replaces the platform's XMLHttpRequest transport. */
  httpAdapter?: AxiosAdapter;
}

export function createHttpClient({ apiUrl, httpAdapter }: HttpOptions): AxiosInstance {
  return create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

function hasField(body: unknown, field: PropertyKey): boolean {
  return typeof body === 'object' && body !== null && field in body;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return hasField(body, 'message') && typeof (body as Partial<ErrorBody>).code === 'string';
}

function classifyError(error: unknown): unknown {
  if (!isAxiosError<unknown>(error)) return error;
  if (!error.response) {
    return new TransientError(error.code === 'ETIMEDOUT' ? 'timeout' : 'connection_lost');
  }
  const { status, data } = error.response;
  if (status >= 500) return new TransientError('server_error');
  if (status === HttpStatusCode.RequestTimeout) return new TransientError('timeout');
  if (!isErrorBody(data)) return new TransientError('unexpected_response');
  return new RejectionError(status, data.code, data.secondsRemaining);
}

/**
 * Throws a RejectionError or a TransientError. A captive portal answers any request with 200, so
 * each caller says how to recognize the server's own response.
 */
export async function sendRequest<Body>(
  client: AxiosInstance,
  config: AxiosRequestConfig,
  isServerResponse: (response: AxiosResponse<Body>) => boolean,
): Promise<AxiosResponse<Body>> {
  const response = await client.request<Body>(config).catch((error: unknown) => {
    throw classifyError(error);
  });
  if (!isServerResponse(response)) throw new TransientError('unexpected_response');
  return response;
}

export async function requestJson<Body>(
  client: AxiosInstance,
  config: AxiosRequestConfig,
  requiredField: keyof Body,
): Promise<Body> {
  const response = await sendRequest<Body>(client, config, ({ data }) =>
    hasField(data, requiredField),
  );
  return response.data;
}

export async function requestNoContent(
  client: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<void> {
  await sendRequest(client, config, ({ status }) => status === HttpStatusCode.NoContent);
}
