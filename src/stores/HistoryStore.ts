import { computed, makeAutoObservable } from 'mobx';
import {
  type Archive,
  type CacheState,
  FRESH_STATE,
  hasSamples,
} from '../services/storage/cacheState';
import {
  nightsIn,
  refusedDaysIn,
  type SourceInfo,
  sourcesIn,
} from '../services/storage/history';
import { nightsBetween } from '../sleep/baselines';
import {
  barScale,
  sortNights,
  type StandoutMeasure,
  standoutTest,
} from '../sleep/listing';
import type { Night } from '../sleep/types';
import type { PreferencesStore } from './PreferencesStore';
import type { SyncStore } from './SyncStore';

const LONGEST_NAME = 60;

/** Every night's summary, and what the filters make of them. */
export class HistoryStore {
  private readonly sync: SyncStore;
  private readonly preferences: PreferencesStore;

  constructor(sync: SyncStore, preferences: PreferencesStore) {
    this.sync = sync;
    this.preferences = preferences;
    makeAutoObservable<this, 'sync' | 'preferences'>(
      this,
      {
        sources: computed.struct,
        refusedDays: computed.struct,
        sync: false,
        preferences: false,
      },
      { autoBind: true },
    );
  }

  get isEmpty(): boolean {
    return !hasSamples(this.archive);
  }

  /** Newest first. */
  get nights(): readonly Night[] {
    return nightsIn(this.archive);
  }

  /** The nights that pass the weekday filter, newest first. */
  get matching(): readonly Night[] {
    const { weekdays } = this.preferences.values;
    return this.nights.filter((night) => weekdays.includes(night.weekday));
  }

  get sorted(): readonly Night[] {
    const { values, shownStages } = this.preferences;
    return sortNights(this.matching, values.sortBy, shownStages);
  }

  get barScale(): number {
    return barScale(this.matching, this.preferences.shownStages);
  }

  get standoutsOf(): (night: Night) => StandoutMeasure[] {
    return standoutTest(this.matching, this.preferences.shownStages);
  }

  /** Best first, under names that are fit to show. */
  get sources(): SourceInfo[] {
    return sourcesIn(this.archive, this.cache.sources).map((source) => ({
      ...source,
      name: displayName(source.name),
    }));
  }

  get refusedDays(): number[] {
    return refusedDaysIn(this.archive);
  }

  get skippedCount(): number {
    return this.archive.skipped.length;
  }

  get olderNightsHidden(): boolean {
    return this.cache.access.hiddenBefore !== null;
  }

  nightOn(day: number): Night | undefined {
    return nightsBetween(this.nights, day, day)[0];
  }

  sourceName(id: string): string {
    return this.sources.find((source) => source.id === id)?.name ?? '';
  }

  private get cache(): CacheState {
    return this.sync.snapshot.cache ?? FRESH_STATE;
  }

  private get archive(): Archive {
    return this.cache.live;
  }
}

/** One short line, with no marks that would reorder the text around it. */
function displayName(name: string): string {
  const line = name.replace(/[\s\u202a-\u202e\u2066-\u2069]+/g, ' ').trim();
  const letters = Array.from(line);
  return letters.length > LONGEST_NAME
    ? `${letters.slice(0, LONGEST_NAME).join('')}…`
    : line || 'Unnamed source';
}
