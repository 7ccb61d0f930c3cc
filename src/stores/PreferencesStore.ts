import { comparer, makeAutoObservable, observable, runInAction } from 'mobx';
import { JsonStorage } from '../services/storage/JsonStorage';
import {
  DEFAULT_PREFERENCES,
  DEFAULT_VIEW,
  type Preferences,
  SETTINGS_KEY,
  storedSettings,
} from '../services/storage/settingsFormat';
import { shownStages } from '../sleep/measures';
import {
  type SegmentStage,
  type Stage,
  STAGES,
  type Weekday,
  WEEKDAYS,
} from '../sleep/types';
import type { KeyValueStorage } from '../types/services';

/** The saved view settings. Each field is observed on its own. */
export class PreferencesStore {
  readonly values: Readonly<Preferences> = { ...DEFAULT_PREFERENCES };
  isLoaded = false;
  saveFailed = false;

  private readonly json: JsonStorage;
  private saving: Promise<void> = Promise.resolve();

  constructor(storage: KeyValueStorage) {
    this.json = new JsonStorage(storage);
    makeAutoObservable<this, 'json' | 'saving'>(
      this,
      { values: observable.shallow, json: false, saving: false },
      { autoBind: true },
    );
  }

  get shownStages(): SegmentStage[] {
    return shownStages(this.values.visibleStages);
  }

  get hasDefaultView(): boolean {
    return this.has(DEFAULT_VIEW);
  }

  async load(): Promise<void> {
    const stored = await this.json.read(SETTINGS_KEY, storedSettings);
    runInAction(() => {
      Object.assign(this.values, stored);
      this.isLoaded = true;
    });
  }

  update(change: Partial<Preferences>): void {
    if (!this.has(change)) {
      Object.assign(this.values, change);
      this.save();
    }
  }

  /** One write at a time, since Android may otherwise reorder them. */
  save(): void {
    const values = { ...this.values };
    this.saving = this.saving
      .then(() => this.json.write({ [SETTINGS_KEY]: values }))
      .then(
        () => this.saveEnded(false),
        () => this.saveEnded(true),
      );
  }

  toggleWeekday(weekday: Weekday): void {
    this.update({ weekdays: toggled(WEEKDAYS, this.values.weekdays, weekday) });
  }

  toggleStage(stage: Stage): void {
    this.update({
      visibleStages: toggled(STAGES, this.values.visibleStages, stage),
    });
  }

  resetFilters(): void {
    this.update(DEFAULT_VIEW);
  }

  private has(values: Partial<Preferences>): boolean {
    return comparer.structural(
      { ...this.values },
      { ...this.values, ...values },
    );
  }

  private saveEnded(failed: boolean): void {
    this.saveFailed = failed;
  }
}

/** The last chosen item stays on. */
function toggled<T>(all: readonly T[], chosen: T[], item: T): T[] {
  const next = all.filter((each) => chosen.includes(each) !== (each === item));
  return next.length > 0 ? next : chosen;
}
