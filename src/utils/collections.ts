/** Fastest when equal keys stand together, as a night's samples do. */
export function groupBy<T, K>(
  items: readonly T[],
  keyOf: (item: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  let lastKey: K | undefined;
  let group: T[] | undefined;
  for (let i = 0; i < items.length; i++) {
    const key = keyOf(items[i]);
    if (!group || key !== lastKey) {
      lastKey = key;
      group = groups.get(key) ?? [];
      groups.set(key, group);
    }
    group.push(items[i]);
  }
  return groups;
}

/** The first index that passes, where all that pass stand last. */
export function firstIndex<T>(
  items: ArrayLike<T>,
  passes: (item: T) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** The whole numbers from `first` to `last`, both included. */
export function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, i) => first + i);
}

/** As `Array.flat`, which is many times slower. */
export function concat<T>(lists: readonly (readonly T[])[]): T[] {
  return ([] as T[]).concat(...lists);
}

export function chunk<T>(items: readonly T[], size: number): T[][] {
  return range(0, Math.ceil(items.length / size) - 1).map((index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function sameItems<T>(a: readonly T[], b: readonly T[]): boolean {
  return a.length === b.length && a.every((item, i) => item === b[i]);
}

/** The index whose `distance` is nearest zero. Distances rise along `items`. */
export function nearestIndex<T>(
  items: readonly T[],
  distance: (item: T) => number,
): number {
  const after = firstIndex(items, (item) => distance(item) >= 0);
  const beforeIsNearer =
    after > 0 &&
    (after === items.length ||
      -distance(items[after - 1]) < distance(items[after]));
  return beforeIsNearer ? after - 1 : after;
}

/** The item's index in `items`, to whose end it is added if need be. */
export function placeOf<T>(items: T[], item: T): number {
  const index = items.indexOf(item);
  return index < 0 ? items.push(item) - 1 : index;
}
