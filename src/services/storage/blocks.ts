import { REACH_DAYS } from '../../sleep/nights';
import type { Sample } from '../../sleep/types';
import { concat, range } from '../../utils/collections';

/** The cache is read and written in blocks of this many nights. */
export const BLOCK_DAYS = 16;

export type BlockReader = (block: number) => Promise<readonly Sample[]>;

export function blockOf(day: number): number {
  return Math.floor(day / BLOCK_DAYS);
}

/** The blocks whose nights can change when the samples of `days` do. */
export function blocksReachedBy(days: Iterable<number>): Set<number> {
  const blocks = new Set<number>();
  for (const day of days) {
    blocks.add(blockOf(day - REACH_DAYS)).add(blockOf(day + REACH_DAYS));
  }
  return blocks;
}

/** Every sample that has a bearing on the nights of a run of blocks. */
export async function samplesAround(
  first: number,
  last: number,
  read: BlockReader,
): Promise<Sample[]> {
  const from = first * BLOCK_DAYS - REACH_DAYS;
  const to = (last + 1) * BLOCK_DAYS + REACH_DAYS;
  const [before, after, ...inner] = await Promise.all(
    [first - 1, last + 1, ...range(first, last)].map(read),
  );
  return concat([
    before.filter((sample) => sample.day >= from),
    ...inner,
    after.filter((sample) => sample.day < to),
  ]);
}
