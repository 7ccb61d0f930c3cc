import { computed, makeAutoObservable } from 'mobx';
import type { HistoryStore } from './HistoryStore';
import { PatternStatistics } from './PatternStatistics';
import type { PreferencesStore } from './PreferencesStore';
import { type DayRange, RangeStatistics } from './RangeStatistics';

export const PATTERN_MEASURES = [
  'total',
  'deep',
  'rem',
  'longest',
  'wakeUps',
  'inBed',
] as const;
type PatternMeasure = (typeof PATTERN_MEASURES)[number];

export const PATTERN_RANGES = ['d30', 'm6', 'y1', 'all'] as const;
type PatternRange = (typeof PATTERN_RANGES)[number];

const RANGE_DAYS: Record<PatternRange, number> = {
  d30: 30,
  m6: 183,
  y1: 365,
  all: Infinity,
};

/** The `measure` and `range` selected on the Patterns screen. */
export class PatternsStore {
  measure: PatternMeasure = 'total';
  range: PatternRange = 'm6';
  private readonly history: HistoryStore;
  private readonly preferences: PreferencesStore;

  constructor(history: HistoryStore, preferences: PreferencesStore) {
    this.history = history;
    this.preferences = preferences;
    makeAutoObservable<this, 'history' | 'preferences'>(
      this,
      { days: computed.struct, history: false, preferences: false },
      { autoBind: true },
    );
  }

  /** Counted back from the newest night, and no further than the oldest. */
  get days(): DayRange {
    const { nights } = this.history;
    const last = nights[0]?.day ?? 0;
    const oldest = nights[nights.length - 1]?.day ?? 0;
    return { first: Math.max(oldest, last - RANGE_DAYS[this.range] + 1), last };
  }

  get rangeStatistics(): RangeStatistics {
    const { nights, matching } = this.history;
    const { weekdays } = this.preferences.values;
    return new RangeStatistics(this.days, weekdays, nights, matching);
  }

  /** A new instance when any input changes, so that React can defer rendering it. */
  get statistics(): PatternStatistics {
    return new PatternStatistics(
      this.rangeStatistics,
      this.measure,
      this.preferences.shownStages,
    );
  }

  chooseMeasure(measure: PatternMeasure): void {
    this.measure = measure;
  }

  chooseRange(range: PatternRange): void {
    this.range = range;
  }
}
