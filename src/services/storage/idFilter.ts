/* eslint-disable no-bitwise */
import { z } from 'zod';

// A deletion names only an id. Each block has a Bloom filter of its ids, so
// finding the id does not mean reading ten years of samples. The filter is
// text, six bits a character, and is tested without being decoded.

const BITS_PER_CHAR = 6;
/** With these two, about one test in 30,000 is a false alarm. */
const CHARS_PER_ID = 5;
const PROBES = 6;
const ZERO = '0'.charCodeAt(0);
/** Both stores use UUIDs, whose tails are random enough to tell apart. */
const HASHED_CHARS = 10;
const CHARS_PER_CALL = 8192;

export const storedIdFilter = z.object({ bits: z.string().min(1) });
export type IdFilter = z.infer<typeof storedIdFilter>;

export function hashId(id: string): number {
  let hash = id.length;
  for (let i = Math.max(0, id.length - HASHED_CHARS); i < id.length; i++) {
    hash = Math.imul(hash ^ id.charCodeAt(i), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash >>> 2;
}

export function buildIdFilter(ids: readonly string[]): IdFilter {
  const cells = new Uint8Array(ids.length * CHARS_PER_ID + 1);
  const size = cells.length * BITS_PER_CHAR;
  for (let i = 0; i < ids.length; i++) {
    const hash = hashId(ids[i]);
    const step = stepOf(hash);
    for (let n = 0, bit = hash % size; n < PROBES; n++) {
      const place = bit % BITS_PER_CHAR;
      cells[(bit - place) / BITS_PER_CHAR] |= 1 << place;
      bit = (bit + step) % size;
    }
  }
  for (let i = 0; i < cells.length; i++) {
    cells[i] += ZERO;
  }
  let bits = '';
  for (let i = 0; i < cells.length; i += CHARS_PER_CALL) {
    const codes = cells.subarray(i, i + CHARS_PER_CALL);
    bits += Reflect.apply(String.fromCharCode, null, codes);
  }
  return { bits };
}

/** Never false for an id that the filter was built from. */
export function mayHold({ bits }: IdFilter, hash: number): boolean {
  const size = bits.length * BITS_PER_CHAR;
  const step = stepOf(hash);
  for (let n = 0, bit = hash % size; n < PROBES; n++) {
    const cell = bits.charCodeAt(Math.floor(bit / BITS_PER_CHAR)) - ZERO;
    if ((cell & (1 << (bit % BITS_PER_CHAR))) === 0) {
      return false;
    }
    bit = (bit + step) % size;
  }
  return true;
}

function stepOf(hash: number): number {
  return (Math.imul(hash, 0x85ebca6b) >>> 4) | 1;
}
