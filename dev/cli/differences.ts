const TOLERANCE = 0.01;

/** Where `actual` departs from `expected`. Fields that only it has are fine. */
export function differences(
  actual: unknown,
  expected: unknown,
  path = 'nights',
): string[] {
  if (
    Array.isArray(actual) &&
    Array.isArray(expected) &&
    actual.length !== expected.length
  ) {
    return [`${path}: ${actual.length} found, ${expected.length} expected`];
  }
  if (actual instanceof Object && expected instanceof Object) {
    return Object.entries(expected).flatMap(([key, value]) =>
      differences(
        Reflect.get(actual, key),
        value,
        `${path}.${value?.key ?? key}`,
      ),
    );
  }
  const agrees =
    typeof actual === 'number' && typeof expected === 'number'
      ? Math.abs(actual - expected) <= TOLERANCE
      : actual === expected;
  return agrees ? [] : [`${path}: ${actual} found, ${expected} expected`];
}
