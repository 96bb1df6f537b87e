import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Command } from './processes';
import { ROOT_DIRECTORY } from './project';
import { ScriptError } from './script';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 0 -r server/requirements-dev.txt -e server';

/** Builds the command for `program`, an executable in the server's virtual environment. */
export function buildPythonCommand(
  program: string,
  args: string[],
  env: Record<string, string> = {},
): Command {
  const executable = path.join(SERVER_DIRECTORY, '.venv/bin', program);
  if (!existsSync(executable)) {
    throw new ScriptError(
      `server/.venv/bin/${program} does not exist. Install the server's packages:\n  ${INSTALL_COMMAND}`,
    );
  }
  return {
    name: [program, ...args].join(' '),
    executable,
    args,
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
  };
}
