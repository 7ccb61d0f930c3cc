import { makeAutoObservable } from 'mobx';
import { nightsBetween } from '../sleep/baselines';
import { type Measure, measured } from '../sleep/measures';
import { type TrendPoint, trendPoints } from '../sleep/trend';
import type { SegmentStage, Weekday } from '../sleep/types';
import { weekdayMeans } from '../sleep/week';
import { ascending, quantile } from '../utils/math';
import type { RangeStatistics } from './RangeStatistics';

/** Immutable, lazily computed statistics of `measure` over `range`. */
export class PatternStatistics {
  readonly range: RangeStatistics;
  readonly measure: Measure;
  readonly shownStages: readonly SegmentStage[];

  constructor(
    range: RangeStatistics,
    measure: Measure,
    shownStages: readonly SegmentStage[],
  ) {
    this.range = range;
    this.measure = measure;
    this.shownStages = shownStages;
    makeAutoObservable(this, {
      range: false,
      measure: false,
      shownStages: false,
    });
  }

  /** Oldest first. The first means include nights before `range.days`. */
  get points(): TrendPoint[] {
    const { days, matchingNights, meanWindowDays } = this.range;
    return trendPoints(
      nightsBetween(matchingNights, days.first - meanWindowDays, days.last),
      this.measure,
      this.shownStages,
      meanWindowDays,
    ).filter((point) => point.day >= days.first);
  }

  get sortedValues(): Float64Array {
    return ascending(
      measured(this.range.nights, this.measure, this.shownStages),
    );
  }

  /** The 10th and the 90th percentile. */
  get usualRange(): number[] {
    return [0.1, 0.9].map((share) => quantile(this.sortedValues, share));
  }

  get weekdayMeans(): Map<Weekday, number | null> {
    return weekdayMeans(this.range.nights, this.measure, this.shownStages);
  }
}
