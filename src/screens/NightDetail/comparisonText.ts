import type { CompareMode, Comparison } from '../../sleep/baselines';
import type { Measure } from '../../sleep/measures';
import { formatSigned, NO_VALUE } from '../../utils/format';
import { round } from '../../utils/math';

export const NOT_ENOUGH = 'Not enough nights';

export function valueText(name: Measure, value: number | null): string {
  if (value === null) {
    return NO_VALUE;
  }
  return name === 'wakeUps' ? String(round(value, 1)) : `${round(value)} min`;
}

export function comparisonText(
  name: Measure,
  { value, average, difference, percent }: Comparison,
  mode: CompareMode,
): string {
  if (average === null) {
    return value === null ? NO_VALUE : NOT_ENOUGH;
  }
  if (mode === 'avg') {
    return valueText(name, average);
  }
  if (mode === 'pct') {
    return percent === null ? NO_VALUE : `${formatSigned(percent)}%`;
  }
  if (difference === null) {
    return NO_VALUE;
  }
  return name === 'wakeUps'
    ? formatSigned(difference, 1)
    : `${formatSigned(difference)} min`;
}
