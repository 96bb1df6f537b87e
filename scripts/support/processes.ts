import { execFile, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { ScriptError } from './script';

export interface Command {
  /** Identifies the command in error messages. */
  name: string;
  executable: string;
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
}

export interface RunningProcess {
  name: string;
  child: ChildProcess;
  /** Resolves with the exit code, which is null if a signal ended the process. */
  exited: Promise<number | null>;
  isRunning(): boolean;
  /** Sends `signal` (SIGTERM by default) and waits for the exit. Safe to call after the exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function startProcess(command: Command, stdio: StdioOptions = 'inherit'): RunningProcess {
  const { name, executable, args, cwd, env } = command;
  const child = spawn(executable, args, { cwd, env, stdio });
  const exited = once(child, 'exit').then(() => child.exitCode);
  return {
    name,
    child,
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

/** Runs `command` on this process's terminal. Rejects unless it exits with code 0. */
export async function runCommand(command: Command): Promise<void> {
  const exitCode = await startProcess(command).exited;
  if (exitCode !== 0) {
    throw new ScriptError(`${command.name} exited with code ${exitCode}.`);
  }
}

/** Runs `command` silently and returns its stdout. A rejection holds its stderr. */
export async function captureOutput({ executable, args, cwd, env }: Command): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, { cwd, env, maxBuffer: Infinity });
  return stdout;
}
