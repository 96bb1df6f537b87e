import { randomUUID } from 'node:crypto';

import type { Credentials, Ping, Session, ShiftChange, Tenant, User } from '@/api/types';
import { MINUTE_MS } from '@/lib/time';

import { ApiError } from './apiError';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface Account {
  user: User;
  tenant: Tenant;
  password: string;
  isActive: boolean;
  shift: Pick<ShiftChange, 'onClock' | 'sharing'>;
  pings: Ping[];
}

export interface Accounts {
  addAccount(fields: Pick<Account, 'user' | 'tenant' | 'password'>): void;
  /** Returns the live record, which a test may change. */
  getAccount(driverId: string): Account;
  expireAccessTokens(): void;
  /** Makes every access token and refresh token invalid. */
  revokeSessions(): void;
  logIn(credentials: Credentials): Session;
  refreshSession(refreshToken: string): Session;
  logOut(refreshToken: string): void;
  authenticateToken(accessToken: string): Account;
}

export function createAccounts(): Accounts {
  const accountsById = new Map<string, Account>();
  const accountsByRefreshToken = new Map<string, Account>();
  const sessionsByAccessToken = new Map<string, Session>();

  function getSessionAccount(refreshToken: string): Account {
    const account = accountsByRefreshToken.get(refreshToken);
    if (!account?.isActive) throw new ApiError(401, 'invalid_token');
    return account;
  }

  function refreshSession(refreshToken: string): Session {
    const { user, tenant } = getSessionAccount(refreshToken);
    const expiresAt = new Date(Date.now() + ACCESS_TOKEN_LIFETIME_MS).toISOString();
    const session = { accessToken: randomUUID(), refreshToken, expiresAt, user, tenant };
    sessionsByAccessToken.set(session.accessToken, session);
    return session;
  }

  return {
    addAccount(fields) {
      if (accountsById.has(fields.user.id)) return;
      const shift = { onClock: false, sharing: false };
      accountsById.set(fields.user.id, { ...fields, isActive: true, shift, pings: [] });
    },
    getAccount(driverId) {
      const account = accountsById.get(driverId);
      if (!account) throw new Error(`No account has driverId ${driverId}`);
      return account;
    },
    expireAccessTokens: () => sessionsByAccessToken.clear(),
    revokeSessions: () => accountsByRefreshToken.clear(),
    logIn({ usernameOrEmail, password }) {
      const account = [...accountsById.values()].find(({ user }) =>
        [user.username, user.email].includes(usernameOrEmail.trim().toLowerCase()),
      );
      if (account?.password !== password) throw new ApiError(401, 'invalid_credentials');
      if (!account.isActive) throw new ApiError(403, 'account_inactive');
      const refreshToken = randomUUID();
      accountsByRefreshToken.set(refreshToken, account);
      return refreshSession(refreshToken);
    },
    refreshSession,
    logOut(refreshToken) {
      const account = accountsByRefreshToken.get(refreshToken);
      if (account) account.shift = { onClock: false, sharing: false };
      accountsByRefreshToken.delete(refreshToken);
    },
    authenticateToken(accessToken) {
      const session = sessionsByAccessToken.get(accessToken);
      if (!session || Date.parse(session.expiresAt) <= Date.now()) {
        throw new ApiError(401, 'invalid_token');
      }
      return getSessionAccount(session.refreshToken);
    },
  };
}
