/** What the dev servers keep between runs, in the git-ignored .dev/ directory. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/support/project';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev');
const CONNECTION_FILE_NAME = 'dispatch.json';

export const MEDIA_DIRECTORY = path.join(DEV_DIRECTORY, 'media');

/** How `npm run dispatch` reaches the running dev server. */
export interface DispatchConnection {
  apiUrl: string;
  apiKey: string;
}

/** Writes `content` under .dev/, and returns the file's absolute path. */
export function writeDevFile(relativePath: string, content: string | Buffer): string {
  const filePath = path.join(DEV_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return filePath;
}

export function writeDispatchConnection(connection: DispatchConnection): void {
  writeDevFile(CONNECTION_FILE_NAME, JSON.stringify(connection, null, 2));
}

export function readDispatchConnection(): DispatchConnection | null {
  const filePath = path.join(DEV_DIRECTORY, CONNECTION_FILE_NAME);
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : null;
}
