import { fakeDevice } from '../../dev/fakeDevice';
import { FakeSleepSource } from '../../dev/FakeSleepSource';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { nightsIn } from '../../src/services/storage/history';
import { SyncEngine } from '../../src/services/sync/SyncEngine';
import { rankingOf } from '../../src/sleep/sourceOrder';
import { at, nightsOf, TODAY } from './samples';

/** The real sync and cache, between a store and a disk that a test controls. */
export class Phone {
  zone = 'UTC';
  now = at(TODAY, '12:00');
  inFront = true;
  /** Runs before each write, which it may fail or hold for ever. */
  beforeWrite = async () => {};
  returns = new Set();

  device = fakeDevice({
    now: () => this.now,
    timeZone: () => this.zone,
    isForeground: () => this.inFront,
    onForeground: (listener) => {
      this.returns.add(listener);
      return () => this.returns.delete(listener);
    },
  });

  /** Takes a source, or the samples for a fake one. */
  constructor(source, disk = new Map()) {
    this.source = Array.isArray(source) ? new FakeSleepSource(source) : source;
    this.disk = disk;
    this.restart();
  }

  static async imported(source) {
    const phone = new Phone(source);
    await phone.engine.requestAccess();
    return phone;
  }

  /** Forgets everything that is not on the disk. */
  restart() {
    const disk = new MemoryStorage(this.disk);
    this.keysRead = [];
    this.charsWritten = 0;
    this.storage = {
      getAllKeys: () => disk.getAllKeys(),
      getMany: (keys) => {
        this.keysRead.push(...keys);
        return disk.getMany(keys);
      },
      setMany: async (entries) => {
        await this.beforeWrite(entries);
        this.charsWritten += Object.values(entries).join('').length;
        await disk.setMany(entries);
      },
      removeMany: async (keys) => {
        await this.beforeWrite({});
        await disk.removeMany(keys);
      },
    };
    this.engine = SyncEngine.for(this.services);
  }

  async reopen() {
    this.restart();
    await this.engine.sync();
  }

  /** Awaits `act` before the nth read of the source from now. */
  beforeRead(nth, act) {
    const { source } = this;
    const { readPage } = source;
    let reads = 0;
    source.readPage = async (...request) => {
      if (++reads === nth) {
        await act();
      }
      return readPage.apply(source, request);
    };
  }

  /** Resolves when the nth write from now has been cut off. */
  killAtWrite(nth) {
    let writes = 0;
    return new Promise((killed) => {
      this.beforeWrite = () =>
        ++writes === nth ? new Promise(() => killed('killed')) : undefined;
    });
  }

  get services() {
    return { source: this.source, storage: this.storage, device: this.device };
  }

  get state() {
    return this.engine.snapshot.cache;
  }

  get failure() {
    return this.engine.snapshot.failure;
  }

  get nights() {
    return nightsIn(this.state.live);
  }

  get ranking() {
    return rankingOf(this.state.sources);
  }

  get diskSize() {
    return [...this.disk.values()].join('').length;
  }

  /** What the fake store's samples give from scratch, in the saved source order. */
  get trueNights() {
    return nightsOf(this.source.samples, {
      zone: this.zone,
      ranking: this.ranking,
    });
  }
}
