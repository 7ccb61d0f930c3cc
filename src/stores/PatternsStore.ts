import { makeAutoObservable } from 'mobx';
import type { HistoryStore } from './HistoryStore';
import { PatternStatistics } from './PatternStatistics';
import type { PreferencesStore } from './PreferencesStore';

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
      { history: false, preferences: false },
      { autoBind: true },
    );
  }

  /** A new instance per selection, so that React can defer rendering it. */
  get statistics(): PatternStatistics {
    return new PatternStatistics(
      this.history,
      this.preferences,
      this.measure,
      RANGE_DAYS[this.range],
    );
  }

  chooseMeasure(measure: PatternMeasure): void {
    this.measure = measure;
  }

  chooseRange(range: PatternRange): void {
    this.range = range;
  }
}
