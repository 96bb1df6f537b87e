import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, defaults, escapeIdentifier, type QueryResult } from 'pg';

import type { CleanupStack } from '../../scripts/support/cleanup';
import { ScriptError } from '../../scripts/support/script';

const DEFAULT_DATABASE_URL = 'postgresql:///curbline_dev';
// The URL class rejects a user with no host, which is valid for a local socket.
const DATABASE_URL_PATTERN = /^(?<server>postgres(ql)?:\/\/[^/?]*)\/?(?<name>[^?]*)/;
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

// For a URL with no host or user, psql and the server use the local socket and the OS user.
const socketName = `.s.PGSQL.${process.env.PGPORT ?? defaults.port}`;
defaults.host =
  SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/${socketName}`)) ?? 'localhost';
defaults.user = userInfo().username;

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  const name = DATABASE_URL_PATTERN.exec(databaseUrl)?.groups?.name;
  if (!name) {
    throw new ScriptError('DATABASE_URL must have the form postgresql://user@host/database_name.');
  }
  return decodeURIComponent(name);
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(DATABASE_URL_PATTERN, `$<server>/${databaseName}`);
}

export async function queryDatabase(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  const client = new Client(databaseUrl);
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` names. */
async function queryServer(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  try {
    return await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ScriptError(
      `Cannot use PostgreSQL (${message || code}). Start it with a role for your OS user that ` +
        'can create databases, or set DATABASE_URL in .env.',
    );
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const match = await queryServer(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (match.rowCount === 0) {
    await queryServer(
      databaseUrl,
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Creates an empty database on the server that `serverUrl` names, and returns its URL. */
export async function createTemporaryDatabase(
  cleanup: CleanupStack,
  serverUrl: string = getDevDatabaseUrl(),
): Promise<string> {
  const name = `curbline_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(serverUrl, name);
  await createDatabaseIfMissing(databaseUrl);
  cleanup.add(() => queryServer(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`));
  return databaseUrl;
}
