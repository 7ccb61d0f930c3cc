import { makeAutoObservable } from 'mobx';
import { nightsBetween } from '../sleep/baselines';
import { type Measure, measured } from '../sleep/measures';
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

/** Ranges longer than this use the longer rolling-mean window. */
const LONG_RANGE_DAYS = 183;

/** Both included. */
export interface DayRange {
  first: number;
  last: number;
}

/** Statistics for one `measure` over `days`. Reads no samples. */
export class PatternStatistics {
  readonly measure: Measure;
  readonly days: DayRange;
  private readonly history: HistoryStore;
  private readonly preferences: PreferencesStore;

  constructor(
    history: HistoryStore,
    preferences: PreferencesStore,
    measure: Measure,
    days: DayRange,
  ) {
    this.history = history;
    this.preferences = preferences;
    this.measure = measure;
    this.days = days;
    makeAutoObservable<this, 'history' | 'preferences'>(this, {
      days: false,
      history: false,
      preferences: false,
    });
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
    const isLong = this.days.last - this.days.first >= LONG_RANGE_DAYS;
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
    return ascending(
      measured(this.nights, this.measure, this.preferences.shownStages),
    );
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
}
