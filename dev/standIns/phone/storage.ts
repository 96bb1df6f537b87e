import type { KeyValueStorage } from '@/device/storage';

const ANY_KEY = /./;

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Makes reads of the matching keys reject until `clearFailures`. */
  failReads(keyPattern?: RegExp): void;
  /** Makes writes and removals of the matching keys reject until `clearFailures`. */
  failWrites(keyPattern?: RegExp): void;
  clearFailures(): void;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  const failingKeyPatterns = new Map<'read' | 'write', RegExp>();

  function assertAccess(operation: 'read' | 'write', key: string): void {
    if (failingKeyPatterns.get(operation)?.test(key)) {
      throw new Error(`Storage ${operation} failed for key ${key}`);
    }
  }

  return {
    items,
    async getItem(key) {
      assertAccess('read', key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      assertAccess('write', key);
      items.set(key, value);
    },
    async removeItem(key) {
      assertAccess('write', key);
      items.delete(key);
    },
    failReads: (keyPattern = ANY_KEY) => void failingKeyPatterns.set('read', keyPattern),
    failWrites: (keyPattern = ANY_KEY) => void failingKeyPatterns.set('write', keyPattern),
    clearFailures: () => failingKeyPatterns.clear(),
  };
}
