import { useMemo } from 'react';
import { measure } from '../../sleep/measures';
import type { PatternStatistics } from '../../stores/PatternStatistics';
import { heatScale } from './calendar';

/** A night's value and heat level, both null if it lacks the measure. */
export interface Heat {
  value: number | null;
  level: number | null;
}

/** The heat of each night in range, by day. For use inside an observer. */
export function useHeat(
  statistics: PatternStatistics,
): ReadonlyMap<number, Heat> {
  const { measure: name, shownStages, sortedValues } = statistics;
  const { nights } = statistics.range;
  return useMemo(() => {
    const levelOf = heatScale(sortedValues);
    const heat = new Map<number, Heat>();
    for (const night of nights) {
      const value = measure(night, name, shownStages);
      heat.set(night.day, {
        value,
        level: value === null ? null : levelOf(value),
      });
    }
    return heat;
  }, [nights, name, sortedValues, shownStages]);
}
