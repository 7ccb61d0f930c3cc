import type { z } from 'zod';
import type { KeyValueStorage } from '../../types/services';
import { chunk, range } from '../../utils/collections';

/** At most three bytes of UTF-8 each, so a value stays under 1 MB. */
const MAX_CHARS = 330_000;
/** SQLite on older Android takes 999 variables in one statement. */
const MAX_KEYS = 500;
const SPLIT_MARK = /^#(\d{1,4})$/;

/** A stored value is missing, unreadable or of the wrong shape. */
export class DamageError extends Error {}

/** A write failed, and nothing of it was saved. */
export class WriteError extends Error {}

/** Checked JSON values of any size, over a database of small strings. */
export class JsonStorage {
  private readonly storage: KeyValueStorage;
  private readonly partCounts = new Map<string, number>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  keys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  /** Gives null for each value that is missing or damaged. */
  async readMany<T>(
    keys: readonly string[],
    schema: z.ZodType<T>,
  ): Promise<(T | null)[]> {
    const texts = await this.texts(keys);
    for (const [index, key] of keys.entries()) {
      const count = Number(SPLIT_MARK.exec(texts[index])?.[1] ?? 0);
      if (count > 0) {
        this.partCounts.set(key, count);
        texts[index] = (await this.texts(partKeys(key, 1, count))).join('');
      }
    }
    return texts.map((text) => {
      try {
        return schema.parse(JSON.parse(text));
      } catch {
        return null;
      }
    });
  }

  async read<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
    return (await this.readMany([key], schema))[0];
  }

  /** Saves all of the values or none. */
  async write(values: Record<string, unknown>): Promise<void> {
    const entries: Record<string, string> = {};
    const counts = new Map<string, number>();
    for (const [key, value] of Object.entries(values)) {
      const text = JSON.stringify(value);
      const parts = text.length > MAX_CHARS ? split(text) : [];
      entries[key] = parts.length > 0 ? `#${parts.length}` : text;
      partKeys(key, 1, parts.length).forEach((partKey, index) => {
        entries[partKey] = parts[index];
      });
      counts.set(key, parts.length);
    }
    try {
      await this.storage.setMany(entries);
    } catch {
      throw new WriteError();
    }
    const surplus: string[] = [];
    for (const [key, count] of counts) {
      surplus.push(...partKeys(key, count + 1, this.partCounts.get(key) ?? 0));
      this.partCounts.set(key, count);
    }
    await this.discard(surplus);
  }

  /** Removes values that nothing refers to, so a failure does no harm. */
  async discard(keys: readonly string[]): Promise<void> {
    for (const batch of chunk(keys, MAX_KEYS)) {
      await this.storage.removeMany(batch).catch(() => {});
    }
  }

  private async texts(keys: readonly string[]): Promise<string[]> {
    const texts: string[] = [];
    for (const batch of chunk(keys, MAX_KEYS)) {
      const found = await this.storage.getMany(batch).catch(() => null);
      texts.push(...batch.map((key) => found?.[key] ?? ''));
    }
    return texts;
  }
}

function partKeys(key: string, first: number, last: number): string[] {
  return range(first, last).map((part) => `${key}#${part}`);
}

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHARS;
    // Half of a surrogate pair would not survive as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end--;
    }
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
