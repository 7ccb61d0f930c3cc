import { makeAutoObservable } from 'mobx';
import { nightsBetween } from '../sleep/baselines';
import { regularityIndex } from '../sleep/regularity';
import { type TrackerChange, trackerChanges } from '../sleep/trend';
import type { Night, Weekday } from '../sleep/types';
import { type UsualHours, usualHours, weekendShift } from '../sleep/week';

/** Ranges longer than this use the longer rolling-mean window. */
const LONG_RANGE_DAYS = 183;

/** Both included. */
export interface DayRange {
  first: number;
  last: number;
}

/** Immutable, lazily computed statistics over `days` that need no measure. */
export class RangeStatistics {
  readonly days: DayRange;
  readonly weekdays: readonly Weekday[];
  /** The whole history, before and after the `weekdays` filter. */
  readonly allNights: readonly Night[];
  readonly matchingNights: readonly Night[];

  constructor(
    days: DayRange,
    weekdays: readonly Weekday[],
    allNights: readonly Night[],
    matchingNights: readonly Night[],
  ) {
    this.days = days;
    this.weekdays = weekdays;
    this.allNights = allNights;
    this.matchingNights = matchingNights;
    makeAutoObservable(this, {
      days: false,
      weekdays: false,
      allNights: false,
      matchingNights: false,
    });
  }

  get nights(): Night[] {
    return nightsBetween(this.matchingNights, this.days.first, this.days.last);
  }

  /** Whole weeks, so that weekends leave no ripple in the mean. */
  get meanWindowDays(): number {
    const isLong = this.days.last - this.days.first >= LONG_RANGE_DAYS;
    return isLong || this.weekdays.length < 3 ? 28 : 7;
  }

  get trackerChanges(): TrackerChange[] {
    return trackerChanges(this.allNights).filter(
      (change) => change.day >= this.days.first,
    );
  }

  get usualHours(): Map<Weekday, UsualHours> {
    return usualHours(this.nights);
  }

  /** It compares consecutive nights, so the weekday filter does not apply. */
  get regularity(): number | null {
    const { first, last } = this.days;
    return regularityIndex(nightsBetween(this.allNights, first, last));
  }

  get weekendShift(): number | null {
    return weekendShift(this.nights);
  }
}
