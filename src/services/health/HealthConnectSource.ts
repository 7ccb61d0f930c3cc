import type * as HealthConnect from 'react-native-health-connect';
import { EARLIEST_START } from '../../sleep/samples';
import { HOUR_MS } from '../../sleep/time';
import type { SourceSample } from '../../sleep/types';
import { concat } from '../../utils/collections';
import {
  type AppActivity,
  type FetchBridge,
  wakePeriodically,
} from './backgroundFetch';
import {
  instantOf,
  recordIdOf,
  recordSamples,
  type SleepRecord,
} from './healthConnectRecords';
import { type SleepPage, type SleepSource, SourceError } from './SleepSource';

export type HealthConnectBridge = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'requestPermission'
  | 'getGrantedPermissions'
  | 'readRecords'
  | 'getChanges'
  | 'SdkAvailabilityStatus'
>;

type Found = Pick<SleepPage, 'samples' | 'deletedIds' | 'anchor'>;

const SLEEP = 'SleepSession';
const HISTORY = 'ReadHealthDataHistory';
const BACKGROUND = 'BackgroundAccessPermission';
const FAR_FUTURE = Date.UTC(2200, 0);
/** One invalid stored record fails every read that includes it. */
const BAD_RECORD = /must be before/;
/** The codes behind which a rate limit or a background refusal hides. */
const PASSING = ['UNDERLYING_ERROR', 'SERVICE_UNAVAILABLE', 'PERMISSION_ERROR'];

export class HealthConnectSource implements SleepSource {
  private readonly bridge: HealthConnectBridge;
  private readonly fetcher: FetchBridge;
  private readonly app: AppActivity;

  constructor(
    bridge: HealthConnectBridge,
    fetcher: FetchBridge,
    app: AppActivity,
  ) {
    this.bridge = bridge;
    this.fetcher = fetcher;
    this.app = app;
  }

  async requestRead(): Promise<void> {
    await this.guarded(() =>
      this.bridge.requestPermission([
        { accessType: 'read', recordType: SLEEP },
        { accessType: 'read', recordType: HISTORY },
        { accessType: 'read', recordType: BACKGROUND },
      ]),
    );
  }

  async readPage(
    from: Date | null,
    to: Date | null,
    anchor: string | null,
  ): Promise<SleepPage> {
    let stayedInFront = this.app.currentState === 'active';
    const watch = this.app.addEventListener('change', (state) => {
      stayedInFront &&= state === 'active';
    });
    return this.guarded(async () => {
      const granted = await this.granted();
      // Without this permission, a read from the background can come back
      // empty instead of failing.
      const checkInFront = (): void => {
        if (!stayedInFront && !granted.includes(BACKGROUND)) {
          throw new SourceError('later', 'The app is in the background.');
        }
      };
      checkInFront();
      const found = await (anchor
        ? this.changesSince(anchor)
        : this.range(from?.getTime() ?? 0, to?.getTime() ?? FAR_FUTURE));
      const oldest = await this.oldest();
      checkInFront();
      // The store does not tell its limit, but nothing older than this shows.
      const limit = granted.includes(HISTORY) ? null : oldest?.start;
      return { ...found, oldest, hiddenBefore: limit ?? null };
    }).finally(() => watch.remove());
  }

  /** Health Connect gives no signal of its own. */
  subscribe(onChange: () => Promise<void>): () => void {
    return wakePeriodically(this.fetcher, this.app, onChange);
  }

  private async granted(): Promise<string[]> {
    const permissions = await this.bridge.getGrantedPermissions();
    const names = permissions.map((permission) => permission.recordType);
    if (!names.includes(SLEEP)) {
      throw new SourceError(
        'denied',
        'Nightlanes is not allowed to read your sleep.',
      );
    }
    return names;
  }

  private async range(from: number, to: number): Promise<Found> {
    // Only the newest page's anchor is kept, and each one uses up quota. It is
    // taken first, so that it covers whatever changes during the read.
    const token =
      to === FAR_FUTURE
        ? await this.bridge.getChanges({ recordTypes: [SLEEP] })
        : null;
    return {
      samples: await this.samplesBetween(from, to),
      deletedIds: [],
      anchor: token?.nextChangesToken ?? null,
    };
  }

  private async samplesBetween(
    from: number,
    to: number,
  ): Promise<SourceSample[]> {
    const records: SleepRecord[] = [];
    let pageToken: string | undefined;
    try {
      // The last page's token is null or, up to Android 13, an empty string.
      do {
        const page = await this.read(from, to, { pageToken });
        records.push(...page.records);
        pageToken = page.pageToken;
      } while (pageToken);
      return records.flatMap(recordSamples);
    } catch (error) {
      if (!BAD_RECORD.test(String(error))) {
        throw error;
      }
    }
    if (to - from <= HOUR_MS) {
      return [unreadableSample(from)];
    }
    const middle = Math.floor((from + to) / 2);
    return concat([
      await this.samplesBetween(from, middle),
      await this.samplesBetween(middle, to),
    ]);
  }

  private async changesSince(anchor: string): Promise<Found> {
    const latest = new Map<string, SourceSample[]>();
    let changesToken = anchor;
    for (let more = true; more;) {
      const page = await this.bridge.getChanges({ changesToken });
      if (page.changesTokenExpired) {
        throw lostPlace();
      }
      const deleted = new Set(page.deletionChanges.map((c) => c.recordId));
      deleted.forEach((id) => latest.set(id, []));
      for (const change of page.upsertionChanges) {
        const record = change.record as SleepRecord;
        const id = recordIdOf(record);
        const start = instantOf(record.startTime);
        // The bridge loses the order between the two lists, so the store is
        // asked how a record that stands in both has ended up.
        const samples = deleted.has(id)
          ? await this.samplesBetween(start, start + 1000)
          : recordSamples(record);
        latest.set(
          id,
          samples.filter(({ recordId }) => recordId === id),
        );
      }
      changesToken = page.nextChangesToken;
      more = page.hasMore;
    }
    return {
      samples: [...latest.values()].flat(),
      deletedIds: [...latest.keys()].filter((id) => !latest.get(id)?.length),
      anchor: changesToken,
    };
  }

  private async oldest(): Promise<SleepPage['oldest']> {
    try {
      const { records } = await this.read(0, FAR_FUTURE, { pageSize: 1 });
      return records.flatMap(recordSamples)[0] ?? null;
    } catch (error) {
      if (BAD_RECORD.test(String(error))) {
        return { start: EARLIEST_START, sourceId: '' };
      }
      throw error;
    }
  }

  private read(
    from: number,
    to: number,
    paging: { pageToken?: string; pageSize?: number },
  ): Promise<HealthConnect.ReadRecordsResult<typeof SLEEP>> {
    return this.bridge.readRecords(SLEEP, {
      timeRangeFilter: {
        operator: 'between',
        startTime: new Date(from).toISOString(),
        endTime: new Date(to).toISOString(),
      },
      ascendingOrder: true,
      ...paging,
    });
  }

  private async guarded<T>(call: () => Promise<T>): Promise<T> {
    const { bridge } = this;
    try {
      const status = await bridge.getSdkStatus();
      if (status !== bridge.SdkAvailabilityStatus.SDK_AVAILABLE) {
        throw new SourceError(
          'unavailable',
          status === bridge.SdkAvailabilityStatus.SDK_UNAVAILABLE
            ? 'Health Connect is not available on this phone. It needs Android 9 or later.'
            : 'Health Connect is missing or out of date. Get it from Google Play.',
        );
      }
      await bridge.initialize();
      return await call();
    } catch (error) {
      throw error instanceof SourceError ? error : explain(error);
    }
  }
}

function explain(error: unknown): SourceError {
  if (BAD_RECORD.test(String(error)) || /token/i.test(String(error))) {
    return lostPlace();
  }
  // After a revocation, the next attempt finds the permission gone.
  return PASSING.includes((error as { code?: string }).code ?? '')
    ? new SourceError('later', 'Health Connect is busy.')
    : new SourceError('failed', 'Health Connect could not be read.');
}

function lostPlace(): SourceError {
  return new SourceError('staleAnchor', 'Health Connect lost its place.');
}

/** Stands for a record that the store cannot return, so that it is counted. */
function unreadableSample(near: number): SourceSample {
  return {
    id: `unreadable:${near}`,
    start: NaN,
    end: NaN,
    stage: 'unknown',
    sourceId: '',
    sourceName: '',
  };
}
