import type { KeyValueStorage } from '../src/types/services';

/** A second one over the same `values` is the same disk after a restart. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(values = new Map<string, string>()) {
    this.values = values;
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map((key) => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }
}
