import { expose } from 'comlink';
import { get, set } from 'idb-keyval';
import {
  type SleepPage,
  type SleepSource,
  SourceError,
  type SourceFailure,
} from '../../src/services/health/SleepSource';
import { checkSamples, placeSamples } from '../../src/sleep/samples';
import { DAY_MS } from '../../src/sleep/time';
import type { Sample, SourceSample } from '../../src/sleep/types';
import { FakeSleepSource } from '../FakeSleepSource';
import {
  generateHistory,
  type HistoryName,
  lastNight,
  type Recipe,
} from '../histories/generate';
import type { OnProgress } from '../histories/healthExport';
import { readHistoryFile } from '../histories/historyFile';
import type { Behaviour } from './switches';

// Like a real health store, the fake one lives outside the app's thread. It is
// saved as the steps that made it, and replayed after a reload.

type Step =
  { add: Recipe } | { remove: string[] } | { replace: Recipe | SourceSample[] };

const STEPS_KEY = 'fake-store';
const SLOW_MS = 1500;
const FAILURES: Partial<Record<Behaviour, SourceError>> = {
  failing: new SourceError('failed', 'Health could not be read.'),
  denied: new SourceError(
    'denied',
    'Nightlanes is not allowed to read your sleep.',
  ),
};

const source = new FakeSleepSource();
let steps: Step[] = [];

function play(step: Step): void {
  if ('add' in step) {
    source.save(generateHistory(step.add));
  } else if ('remove' in step) {
    source.remove(step.remove);
  } else {
    source.replaceAll(
      Array.isArray(step.replace)
        ? step.replace
        : generateHistory(step.replace),
    );
  }
}

async function take(step: Step): Promise<void> {
  await set(STEPS_KEY, [...steps, step]);
  steps.push(step);
  play(step);
}

function newestNight(zone: string): Sample[] {
  const placed = placeSamples(checkSamples(source.samples).usable, zone);
  const newest = placed.reduce((most, { day }) => Math.max(most, day), 0);
  return placed.filter(({ day }) => day === newest);
}

const store = {
  async open(zone: string): Promise<void> {
    steps = (await get<Step[]>(STEPS_KEY)) ?? [];
    steps.forEach(play);
    if (steps.length === 0) {
      await store.choose('twoYears', 1, zone);
    }
  },

  /** A `SourceError` would lose its kind on the way out, so it is returned. */
  async readPage(
    behaviour: Behaviour,
    ...request: Parameters<SleepSource['readPage']>
  ): Promise<SleepPage | { kind: SourceFailure; message: string }> {
    source.returnsNothing = behaviour === 'empty';
    source.delayMs = behaviour === 'slow' ? SLOW_MS : 0;
    source.hiddenBefore =
      behaviour === 'limited' ? Date.now() - 30 * DAY_MS : null;
    source.failure = FAILURES[behaviour] ?? null;
    return source
      .readPage(...request)
      .catch(({ kind, message }: SourceError) => ({ kind, message }));
  },

  choose(name: HistoryName, seed: number, zone: string): Promise<void> {
    return take({
      replace: { name, seed, zone, lastDay: lastNight(Date.now(), zone) },
    });
  },

  /** Changes nothing unless the whole file reads. */
  async load(
    file: File,
    onProgress: OnProgress,
  ): Promise<{ count: number; timeZone?: string }> {
    const ending = /\.(zip|xml)$/.exec(file.name.toLowerCase())?.[1];
    const read = ending
      ? (await import('../histories/healthExport'))[
          ending === 'zip' ? 'readExportZip' : 'readExportXml'
        ]
      : readHistoryFile;
    const { samples, timeZone } = await read(file, onProgress);
    await take({ replace: samples });
    return { count: samples.length, timeZone };
  },

  addNight(zone: string): Promise<void> {
    const [newest] = newestNight(zone);
    const lastDay = newest ? newest.day + 1 : lastNight(Date.now(), zone);
    return take({ add: { name: 'oneNight', seed: lastDay, lastDay, zone } });
  },

  deleteNight(zone: string): Promise<void> {
    return take({ remove: newestNight(zone).map(({ recordId }) => recordId) });
  },

  /** Drops the steps before the present history, once no anchor refers to them. */
  async forgetPast(): Promise<void> {
    await set(
      STEPS_KEY,
      steps.slice(steps.findLastIndex((step) => 'replace' in step)),
    );
  },
};

export type Store = typeof store;
expose(store);
