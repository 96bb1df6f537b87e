import type { AxiosInstance } from 'axios';

import { requestJson, requestNoContent } from './http';
import type { Credentials, Session } from './types';

export function postLogin(client: AxiosInstance, credentials: Credentials): Promise<Session> {
  const config = { method: 'POST', url: '/auth/login', data: credentials };
  return requestJson<Session>(client, config, 'accessToken');
}

export function postRefresh(client: AxiosInstance, refreshToken: string): Promise<Session> {
  const config = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
  return requestJson<Session>(client, config, 'accessToken');
}

export function postLogout(client: AxiosInstance, refreshToken: string): Promise<void> {
  return requestNoContent(client, { method: 'POST', url: '/auth/logout', data: { refreshToken } });
}
