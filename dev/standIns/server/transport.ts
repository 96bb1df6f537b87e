import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { SECOND_MS } from '@/lib/time';

import { ApiError } from './apiError';
import { buildJsonResponse, type ApiRequest, type ApiResponse, type Route } from './routes';

const SLOW_RESPONSE_DELAY_MS = 5 * SECOND_MS;
const PATH_ID_PATTERN = /(?<=^\/(?:orders|media)\/)[^/]+/;

/**
 * - offline: the connection fails at once.
 * - slow: the request is applied, and answered 5 s later.
 * - refusing: 422 `validation_error`.
 * - serverError: 500.
 * - captivePortal: 200 with an HTML page.
 * - lostRequest: nothing arrives, and the request's timeout passes.
 * - lostResponse: the request is applied, and then the connection fails.
 */
export type ServerMode =
  | 'online'
  | 'offline'
  | 'slow'
  | 'refusing'
  | 'serverError'
  | 'captivePortal'
  | 'lostRequest'
  | 'lostResponse';

export interface LoggedRequest extends ApiRequest {
  timeMs: number;
  /** Null while the app has received no response. */
  status: number | null;
}

export interface Transport {
  httpAdapter: AxiosAdapter;
  /** Sets the mode of `route`. Without `route`, it replaces every mode that was set before. */
  setMode(mode: ServerMode, route?: Route): void;
  /** Uses `mode` for one request. Repeated calls apply to successive requests. */
  setModeOnce(mode: ServerMode, route: Route): void;
  /** Applies requests to `route`, but delays their responses until the returned function runs. */
  holdResponses(route: Route): () => void;
  /** Lists the attempted requests, oldest first. */
  listRequests(route?: Route): LoggedRequest[];
}

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const { data, headers, method = 'get', params = {}, url = '' } = config;
  return {
    route: `${method.toUpperCase()} ${url.replace(PATH_ID_PATTERN, ':id')}` as Route,
    pathId: decodeURIComponent(PATH_ID_PATTERN.exec(url)?.[0] ?? ''),
    params,
    accessToken: String(headers.get('Authorization') ?? '').replace('Bearer ', ''),
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
}

function waitForDelay(delayMs = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

async function exchangeRequest(
  mode: ServerMode,
  config: InternalAxiosRequestConfig,
  applyRequest: () => Promise<ApiResponse>,
): Promise<ApiResponse> {
  switch (mode) {
    case 'online':
      return applyRequest();
    case 'offline':
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    case 'slow': {
      const response = await applyRequest();
      await waitForDelay(SLOW_RESPONSE_DELAY_MS);
      return response;
    }
    case 'refusing':
      return buildJsonResponse(new ApiError(422, 'validation_error').body, 422);
    case 'serverError':
      return { status: 500, contentType: 'text/plain', data: 'Internal Server Error' };
    case 'captivePortal':
      return { status: 200, contentType: 'text/html', data: '<h1>Sign in to Wi-Fi</h1>' };
    case 'lostRequest':
      await waitForDelay(config.timeout);
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ETIMEDOUT, config);
    case 'lostResponse':
      await applyRequest();
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

export function createTransport(
  handleRequest: (request: ApiRequest) => Promise<ApiResponse>,
): Transport {
  const requests: LoggedRequest[] = [];
  const modesByRoute = new Map<Route, ServerMode>();
  const queuedModesByRoute = new Map<Route, ServerMode[]>();
  const holdsByRoute = new Map<Route, Promise<void>>();
  let defaultMode: ServerMode = 'online';

  const httpAdapter: AxiosAdapter = async (config) => {
    const request: LoggedRequest = { ...parseRequest(config), timeMs: Date.now(), status: null };
    const { route } = request;
    requests.push(request);
    const mode = queuedModesByRoute.get(route)?.shift() ?? modesByRoute.get(route) ?? defaultMode;
    const { status, contentType, data } = await exchangeRequest(mode, config, () =>
      handleRequest(request),
    );
    await holdsByRoute.get(route);
    request.status = status;

    const headers = { 'content-type': contentType };
    const response = { status, statusText: '', headers, data, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
  };

  return {
    httpAdapter,
    setMode(mode, route) {
      if (route) {
        modesByRoute.set(route, mode);
      } else {
        modesByRoute.clear();
        queuedModesByRoute.clear();
        defaultMode = mode;
      }
    },
    setModeOnce(mode, route) {
      queuedModesByRoute.set(route, [...(queuedModesByRoute.get(route) ?? []), mode]);
    },
    holdResponses(route) {
      let releaseResponses = () => {};
      holdsByRoute.set(route, new Promise((resolve) => (releaseResponses = resolve)));
      return releaseResponses;
    },
    listRequests: (route) => requests.filter((request) => !route || request.route === route),
  };
}
