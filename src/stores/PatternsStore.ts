import { computed, makeAutoObservable } from 'mobx';
import { nightsBetween } from '../sleep/baselines';
import { regularityIndex } from '../sleep/regularity';
import {
  type TrackerChange,
  trackerChanges,
  type TrendPoint,
  trendPoints,
} from '../sleep/trend';
import type { Night, Weekday } from '../sleep/types';
import {
  type UsualHours,
  usualHours,
  weekdayMeans,
  weekendShift,
} from '../sleep/week';
import { ascending, quantile } from '../utils/math';
import type { HistoryStore } from './HistoryStore';
import type { PreferencesStore } from './PreferencesStore';

export const PATTERN_MEASURES = [
  'total',
  'deep',
  'rem',
  'longest',
  'wakeUps',
  'inBed',
] as const;
export type PatternMeasure = (typeof PATTERN_MEASURES)[number];

export const PATTERN_RANGES = ['d30', 'm6', 'y1', 'all'] as const;
export type PatternRange = (typeof PATTERN_RANGES)[number];

const RANGE_DAYS: Record<PatternRange, number> = {
  d30: 30,
  m6: 183,
  y1: 365,
  all: Infinity,
};

/** Both included. */
export interface DayRange {
  first: number;
  last: number;
}

/** Long-range figures, all from the nights' summaries. */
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

  get nights(): Night[] {
    return nightsBetween(
      this.history.matching,
      this.days.first,
      this.days.last,
    );
  }

  /** Whole weeks, so that weekends leave no ripple in the mean. */
  get meanWindowDays(): number {
    const isLong = this.days.last - this.days.first >= RANGE_DAYS.m6;
    return isLong || this.preferences.values.weekdays.length < 3 ? 28 : 7;
  }

  /** Oldest first. The first means reach back before the range. */
  get points(): TrendPoint[] {
    const { first, last } = this.days;
    return trendPoints(
      nightsBetween(this.history.matching, first - this.meanWindowDays, last),
      this.measure,
      this.preferences.shownStages,
      this.meanWindowDays,
    ).filter((point) => point.day >= first);
  }

  get sortedValues(): Float64Array {
    return ascending(this.points.map((point) => point.value));
  }

  /** The 10th and the 90th percentile. */
  get usualRange(): number[] {
    return [0.1, 0.9].map((share) => quantile(this.sortedValues, share));
  }

  get trackerChanges(): TrackerChange[] {
    return trackerChanges(this.history.nights).filter(
      (change) => change.day >= this.days.first,
    );
  }

  get usualHours(): Map<Weekday, UsualHours> {
    return usualHours(this.nights);
  }

  get weekdayMeans(): Map<Weekday, number | null> {
    return weekdayMeans(
      this.nights,
      this.measure,
      this.preferences.shownStages,
    );
  }

  /** It compares consecutive nights, so the weekday filter does not apply. */
  get regularity(): number | null {
    const { first, last } = this.days;
    return regularityIndex(nightsBetween(this.history.nights, first, last));
  }

  get weekendShift(): number | null {
    return weekendShift(this.nights);
  }

  chooseMeasure(measure: PatternMeasure): void {
    this.measure = measure;
  }

  chooseRange(range: PatternRange): void {
    this.range = range;
  }
}
