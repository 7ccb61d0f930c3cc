// Instants are epoch milliseconds. A `day` names a night by its morning, in
// days since 1970-01-01.

/** The stages that the user can show or hide. */
export const STAGES = ['deep', 'core', 'rem', 'awake'] as const;
export type Stage = (typeof STAGES)[number];

/** What can be drawn, in the order of a stacked bar. */
export const SEGMENT_STAGES = [
  'deep',
  'core',
  'rem',
  'unspecified',
  'awake',
] as const;
export type SegmentStage = (typeof SEGMENT_STAGES)[number];

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export type SourceStage = Stage | 'inBed' | 'asleepUnspecified';

/** A sample as a health store gives it, not yet checked. */
export interface SourceSample {
  id: string;
  /** Set where several samples are saved and deleted as one record. */
  recordId?: string;
  /** NaN if unreadable. */
  start: number;
  end: number;
  /** A `SourceStage`. Anything else is skipped and counted. */
  stage: string;
  /** Stays the same when the source is renamed. */
  sourceId: string;
  sourceName: string;
  /** Where it was recorded, if the store says: an IANA name or an offset. */
  timeZone?: string;
  utcOffsetMin?: number;
}

/** A checked sample, placed in its night. */
export interface Sample {
  /** The id under which the store replaces or deletes it. */
  recordId: string;
  start: number;
  end: number;
  stage: SegmentStage | 'inBed';
  sourceId: string;
  /** An IANA name, or a fixed offset such as "UTC+09:00". */
  zone: string;
  /** True where the zone is the phone's at import, not the sample's own. */
  zoneAssumed: boolean;
  day: number;
}

/** A stretch of one stage from one source, after overlaps are trimmed. */
export interface Segment {
  start: number;
  end: number;
  stage: SegmentStage;
  sourceId: string;
  day: number;
}

/** The wall clock on which a night is shown. */
export interface NightClock {
  zone: string;
  /** The UTC offset before any change. */
  offsetMin: number;
  /** A clock change in or just after the night's window. */
  change: { at: number; offsetMin: number } | null;
}

export interface Night {
  day: number;
  weekday: Weekday;
  firstStart: number;
  lastEnd: number;
  minutes: Record<SegmentStage, number>;
  wakeUps: number;
  longestStretchMin: number;
  timeInBedMin: number;
  hasStages: boolean;
  sampleCount: number;
  /** The bounds of the main sleep. */
  bedtime: number;
  wakeTime: number;
  /** The source that gave most of the main sleep, if there was any. */
  mainSourceId: string | null;
  clock: NightClock;
  /**
   * Of the 24 h from the previous night's 18:00, the minutes in a different
   * state (asleep or not) from 24 h later. Null unless both nights have sleep.
   */
  mismatchMin: number | null;
}

/** Part of a night with no hole of more than 2 h, such as a nap. */
export interface SleepPeriod {
  /** From first to last sleep; without sleep, the same as `bed`. */
  start: number;
  end: number;
  asleepMin: number;
  /** The source that gave most of the sleep. */
  sourceId: string | null;
  /** From first to last sample, `inBed` included. */
  bed: Span;
}

/** What a source's samples can tell, from least detail to most. */
export const REPORTS = ['inBed', 'sleep', 'stages'] as const;
export type Reports = (typeof REPORTS)[number];

/** What one source gave to one night. */
export interface SourceShare {
  sourceId: string;
  reports: Reports;
  usedMin: number;
  trimmedMin: number;
}

export interface Span {
  start: number;
  end: number;
}

/** The inside of a night, which is loaded on demand. */
export interface NightContents {
  day: number;
  /** In time order, never overlapping. */
  segments: Segment[];
  /** The union of the `inBed` samples, in time order. */
  inBed: Span[];
  mainSleep: SleepPeriod;
  otherPeriods: SleepPeriod[];
  /** Most used first. */
  sources: SourceShare[];
}
