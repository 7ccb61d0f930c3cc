import { SyncEngine } from '../services/sync/SyncEngine';
import type { Device, Services } from '../types/services';
import { ClockStore } from './ClockStore';
import { ContentsStore } from './ContentsStore';
import { HistoryStore } from './HistoryStore';
import { PatternsStore } from './PatternsStore';
import { PreferencesStore } from './PreferencesStore';
import { SyncStore } from './SyncStore';
import { TimelineStore } from './TimelineStore';

/** All of the app's state. Nothing is read or started until `start`. */
export class AppStores {
  readonly device: Device;
  readonly clock: ClockStore;
  readonly preferences: PreferencesStore;
  readonly sync: SyncStore;
  readonly history: HistoryStore;
  readonly contents: ContentsStore;
  readonly timeline: TimelineStore;
  readonly patterns: PatternsStore;

  constructor(services: Services) {
    const engine = SyncEngine.for(services);
    this.device = services.device;
    this.clock = new ClockStore(services.device);
    this.preferences = new PreferencesStore(services.storage);
    this.sync = new SyncStore(engine);
    this.history = new HistoryStore(this.sync, this.preferences);
    this.contents = new ContentsStore(engine);
    this.timeline = new TimelineStore(this.history);
    this.patterns = new PatternsStore(this.history, this.preferences);
  }

  start(): () => void {
    void this.preferences.load();
    const stops = [this.clock, this.sync, this.contents, this.timeline].map(
      (store) => store.start(),
    );
    return () => stops.forEach((stop) => stop());
  }
}
