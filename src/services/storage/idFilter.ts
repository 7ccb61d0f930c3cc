/* eslint-disable no-bitwise */
import { z } from 'zod';

// A deletion names only an id. Each block has a Bloom filter of its ids, so
// finding the id does not mean reading ten years of samples. The filter is
// text, six bits a character, and is tested without being decoded.

const BITS = 6;
/** The bit above those six, which keeps every character within ASCII. */
const BLANK = 1 << BITS;
const CHARS_PER_ID = 6;
/** An id sets two bits in each of this many characters. */
const PROBES = 5;
/** Both stores use UUIDs, whose tails are random enough to tell apart. */
const HASHED_CHARS = 9;
const CHARS_PER_CALL = 8192;

export const storedIdFilter = z.object({ bits: z.string().min(1) });
export type IdFilter = z.infer<typeof storedIdFilter>;

/** `PROBES` hashes for each id, one id after another. */
export function probesOf(ids: readonly string[]): Int32Array {
  const probes = new Int32Array(ids.length * PROBES);
  for (let i = 0, next = 0; i < ids.length; i++) {
    const id = ids[i];
    const { length } = id;
    let hash = length;
    for (let k = Math.max(length - HASHED_CHARS, 0); k < length; k++) {
      hash = (hash << 11) ^ (hash >>> 21) ^ (id.charCodeAt(k) * 40503);
    }
    for (let n = 0; n < PROBES; n++) {
      hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
      probes[next++] = hash >>> 2;
    }
  }
  return probes;
}

/** Each way to set two of the six bits. */
const MASKS = [3, 5, 6, 9, 10, 12, 17, 18, 20, 24, 33, 34, 36, 40, 48];

export function buildIdFilter(ids: readonly string[]): IdFilter {
  const size = ids.length * CHARS_PER_ID + 1;
  const cells = new Uint8Array(size).fill(BLANK);
  const probes = probesOf(ids);
  for (let i = probes.length - 1; i >= 0; i--) {
    const probe = probes[i];
    cells[probe % size] |= MASKS[(probe >> 20) % MASKS.length];
  }
  let bits = '';
  for (let i = 0; i < size; i += CHARS_PER_CALL) {
    const codes = cells.subarray(i, i + CHARS_PER_CALL);
    bits += Reflect.apply(String.fromCharCode, null, codes);
  }
  return { bits };
}

/** Never false if the filter was built from any of the ids behind `probes`. */
export function mayHoldAny({ bits }: IdFilter, probes: Int32Array): boolean {
  const count = probes.length;
  for (let first = 0; first < count; first += PROBES) {
    let hits = 0;
    for (; hits < PROBES; hits++) {
      const probe = probes[first + hits];
      const mask = MASKS[(probe >> 20) % MASKS.length];
      if ((bits.charCodeAt(probe % bits.length) & mask) !== mask) {
        break;
      }
    }
    if (hits === PROBES) {
      return true;
    }
  }
  return false;
}
