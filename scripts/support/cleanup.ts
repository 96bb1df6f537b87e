import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

type CleanupCallback = () => Promise<unknown>;

/** Releases resources in the reverse order of their creation. */
export interface CleanupStack {
  add(callback: CleanupCallback): void;
  /** Runs every callback, also after one has rejected. */
  run(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const callbacks: CleanupCallback[] = [];

  async function run(): Promise<void> {
    const callback = callbacks.pop();
    if (!callback) return;
    try {
      await callback();
    } finally {
      await run();
    }
  }

  return { add: (callback) => callbacks.push(callback), run };
}

export async function runWithCleanup<Result>(
  operation: (cleanup: CleanupStack) => Promise<Result>,
): Promise<Result> {
  const cleanup = createCleanupStack();
  try {
    return await operation(cleanup);
  } finally {
    await cleanup.run();
  }
}

export async function createTemporaryDirectory(cleanup: CleanupStack): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'curbline-'));
  cleanup.add(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
