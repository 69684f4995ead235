import type { KeyValueStorage } from '@/types/services';

/** In-memory storage whose reads and writes can be made to fail. */
export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** Number of further writes that succeed; every write after them rejects. */
  remainingWriteCount = Infinity;
  failsReads = false;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (this.failsReads) {
      throw new Error('FakeStorage rejected the read: failsReads is true');
    }
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.consumeWrite();
    Object.entries(entries).forEach(([key, text]) =>
      this.entries.set(key, text),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.consumeWrite();
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  private consumeWrite(): void {
    if (this.remainingWriteCount <= 0) {
      throw new Error(
        'FakeStorage rejected the write: remainingWriteCount is 0',
      );
    }
    this.remainingWriteCount -= 1;
  }
}
