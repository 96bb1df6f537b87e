import {
  HttpStatusCode,
  isAxiosError,
  type AxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';

import { RejectionError, TransientError } from '@/lib/errors';

import { postRefresh } from './auth';
import { createHttpClient, type HttpOptions } from './http';
import type { Session } from './types';

interface ApiClientOptions extends HttpOptions {
  getSession(): Session;
  saveSession(session: Session): Promise<void>;
  onSessionExpired(): void;
}

export interface ApiClient {
  /** Sends the access token, and on a 401 refreshes it and repeats the request once. */
  http: AxiosInstance;
  /** Concurrent calls share one request. */
  refreshSession(): Promise<void>;
}

function isUnauthorized(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = createHttpClient(options);
  const httpWithoutRefresh = createHttpClient(options);
  let pendingRefresh: Promise<void> | null = null;

  function getAuthorization(): string {
    return `Bearer ${options.getSession().accessToken}`;
  }

  function authorizeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    config.headers.setAuthorization(getAuthorization());
    return config;
  }

  async function requestNewSession(): Promise<void> {
    try {
      const session = await postRefresh(httpWithoutRefresh, options.getSession().refreshToken);
      await options.saveSession(session);
    } catch (error) {
      if (!(error instanceof RejectionError)) throw error;
      if (
        error.status === HttpStatusCode.Unauthorized ||
        error.status === HttpStatusCode.Forbidden
      ) {
        options.onSessionExpired();
      }
      // The server refused the session, not the request that needed it.
      throw new TransientError('session_expired');
    } finally {
      pendingRefresh = null;
    }
  }

  function refreshSession(): Promise<void> {
    pendingRefresh ??= requestNewSession();
    return pendingRefresh;
  }

  async function retryUnauthorizedRequest(error: unknown): Promise<unknown> {
    if (!isUnauthorized(error) || !error.config) throw error;
    const isTokenCurrent = error.config.headers.Authorization === getAuthorization();
    if (isTokenCurrent) await refreshSession();
    try {
      return await httpWithoutRefresh.request(authorizeRequest(error.config));
    } catch (retryError) {
      throw isUnauthorized(retryError) ? new TransientError('session_expired') : retryError;
    }
  }

  http.interceptors.request.use(authorizeRequest);
  http.interceptors.response.use(undefined, retryUnauthorizedRequest);
  return { http, refreshSession };
}
