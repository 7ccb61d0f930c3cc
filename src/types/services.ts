import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { SleepSource } from '../services/health/SleepSource';

/** A named AsyncStorage database, whose `setMany` is all or nothing. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

export interface Device {
  /** Epoch milliseconds. */
  now(): number;
  /** An IANA zone name. It can change while the app runs. */
  timeZone(): string;
  uses24HourClock(): boolean;
  isForeground(): boolean;
  /** Calls back each time the app returns to the front. */
  onForeground(listener: () => void): () => void;
  /** Resolves when the JavaScript thread has no pending event or render. */
  waitUntilIdle(): Promise<void>;
  /** Called once the first screen is ready to be seen. */
  hideSplash(): void;
  health: {
    /** What the user knows the store as, such as "Health Connect". */
    name: string;
    /** The way to the sleep permission, in a sentence. */
    directions: string;
    openSettings(): Promise<void>;
  };
}

/** Everything outside the app, handed in by an entry point. */
export interface Services {
  source: SleepSource;
  storage: KeyValueStorage;
  device: Device;
}

/** What differs between the two phones. */
export interface PlatformHealth {
  source: SleepSource;
  about: Device['health'];
  /** Set where a wake-up without a screen needs an entry point of its own. */
  onHeadlessWake?(sync: () => Promise<void>): void;
}
