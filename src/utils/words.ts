import type { Baseline, CompareMode } from '../sleep/baselines';
import type { Measure } from '../sleep/measures';
import type { Reports, Weekday } from '../sleep/types';

export const MEASURE_NAMES: Record<Measure, string> = {
  deep: 'Deep',
  core: 'Core',
  rem: 'REM',
  awake: 'Awake',
  unspecified: 'Plain asleep',
  total: 'Visible total',
  wakeUps: 'Wake-ups',
  longest: 'Longest stretch',
  inBed: 'Time in bed',
};

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

export const BASELINE_NAMES: Record<Baseline, string> = {
  d7: '7 d',
  d30: '30 d',
  y1: '1 y',
  all: 'All',
};

export const COMPARE_MODE_NAMES: Record<CompareMode, string> = {
  diff: 'Difference',
  pct: 'Percent',
  avg: 'Average',
};

export const REPORTS_NAMES: Record<Reports, string> = {
  stages: 'Stages',
  sleep: 'No stages',
  inBed: 'Time in bed only',
};

export function shortWeekday(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

/** "a", "a and b", "a, b and c". */
export function joinWords(words: readonly string[]): string {
  return words.length < 2
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`;
}
