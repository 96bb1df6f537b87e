import { loadEnvFile } from './project';

/** A failure whose message says what to do, so it is printed without a stack trace. */
export class ScriptError extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}

/** Runs the entry function of a command-line script, and exits with code 1 if it rejects. */
export function runScript(main: () => Promise<void>): void {
  loadEnvFile();
  main().catch((error: unknown) => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  });
}
