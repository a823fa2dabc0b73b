import type { KeyValueStorage } from '@/src/services/storage';

/** Android's CursorWindow size: a larger value is written but cannot be read. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

type StorageOperation = 'list' | 'read' | 'write';

/** In-memory AsyncStorage for tests and benchmarks, with Android's row limit and injectable failures. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  readonly readKeys: string[] = [];
  readonly writtenKeys: string[] = [];
  /** An operation rejects, and changes nothing, when this returns true. `key` is empty for `'list'`. */
  shouldFail: (operation: StorageOperation, key: string) => boolean = () => false;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.entries = new Map(entries);
  }

  /** Makes `failingOperation` reject for every key that starts with `keyPrefix`. */
  injectFailure(failingOperation: StorageOperation, keyPrefix = ''): void {
    this.shouldFail = (operation, key) => operation === failingOperation && key.startsWith(keyPrefix);
  }

  clearFailure(): void {
    this.shouldFail = () => false;
  }

  async getAllKeys(): Promise<string[]> {
    this.throwIfFailing('list', '');
    return [...this.entries.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    this.throwIfFailing('read', key);
    this.readKeys.push(key);
    const value = this.entries.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`Value of key "${key}" exceeds ${MAX_READABLE_BYTES} bytes.`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.throwIfFailing('write', key);
    this.writtenKeys.push(key);
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.throwIfFailing('write', key);
    this.writtenKeys.push(key);
    this.entries.delete(key);
  }

  private throwIfFailing(operation: StorageOperation, key: string): void {
    if (this.shouldFail(operation, key)) {
      throw new Error(`Injected ${operation} failure for key "${key}".`);
    }
  }
}
