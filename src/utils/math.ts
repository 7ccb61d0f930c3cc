export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** A remainder that is never negative. */
export function modulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number | null {
  return values.length > 0 ? sum(values) / values.length : null;
}

export function ascending(values: readonly number[]): Float64Array {
  return new Float64Array(values).sort();
}

/** Interpolates between the two nearest of the sorted values. */
export function quantile(sorted: ArrayLike<number>, share: number): number {
  const position = (sorted.length - 1) * share;
  const below = sorted[Math.floor(position)];
  return below + (sorted[Math.ceil(position)] - below) * (position % 1);
}

/** Rounds halves away from zero, and never gives −0. */
export function round(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  // The nudge keeps a half that floating point has put just below itself.
  const size = Math.round(Math.abs(value) * scale + 1e-9) / scale;
  return value < 0 && size > 0 ? -size : size;
}
