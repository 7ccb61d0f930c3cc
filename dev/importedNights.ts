import { nightsIn } from '../src/services/storage/history';
import { SleepCache } from '../src/services/storage/SleepCache';
import { SyncEngine } from '../src/services/sync/SyncEngine';
import { keyOf } from '../src/sleep/time';
import type { Night } from '../src/sleep/types';
import { fakeDevice } from './fakeDevice';
import { FakeSleepSource } from './FakeSleepSource';
import type { LoadedHistory } from './histories/historyFile';
import { MemoryStorage } from './MemoryStorage';

/** Imports through the real sync, and reads the nights back from its cache, oldest first. */
export async function importedNights({
  samples,
  timeZone = 'UTC',
}: LoadedHistory): Promise<(Night & { key: string })[]> {
  const storage = new MemoryStorage();
  const engine = SyncEngine.for({
    source: new FakeSleepSource(samples),
    storage,
    device: fakeDevice({ timeZone: () => timeZone }),
  });
  await engine.requestAccess();
  if (engine.snapshot.failure) {
    throw new Error(engine.snapshot.failure.message);
  }
  const cache = new SleepCache(storage);
  await cache.open(false);
  return nightsIn(cache.state.live)
    .reverse()
    .map((night) => ({ key: keyOf(night.day), ...night }));
}
