import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { SourceSample, SourceStage } from '../../sleep/types';
import { type SleepPage, type SleepSource, SourceError } from './SleepSource';

export type HealthKitBridge = Pick<
  typeof HealthKit,
  | 'isHealthDataAvailable'
  | 'requestAuthorization'
  | 'getRequestStatusForAuthorization'
  | 'getEarliestAuthorizedSampleDates'
  | 'queryCategorySamples'
  | 'queryCategorySamplesWithAnchor'
  | 'configureBackgroundTypes'
  | 'subscribeToChanges'
  | 'AuthorizationRequestStatus'
  | 'UpdateFrequency'
>;

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const READ_SLEEP = { toRead: [SLEEP] } as const;
const NO_LIMIT = 0;

/** By `HKCategoryValueSleepAnalysis`. */
const STAGES: readonly SourceStage[] = [
  'inBed',
  'asleepUnspecified',
  'awake',
  'core',
  'deep',
  'rem',
];

export class HealthKitSource implements SleepSource {
  private readonly bridge: HealthKitBridge;

  constructor(bridge: HealthKitBridge) {
    this.bridge = bridge;
  }

  async requestRead(): Promise<void> {
    await this.guarded(() => this.bridge.requestAuthorization(READ_SLEEP));
  }

  readPage(
    from: Date | null,
    to: Date | null,
    anchor: string | null,
  ): Promise<SleepPage> {
    const { bridge } = this;
    return this.guarded(async () => {
      const status = await bridge.getRequestStatusForAuthorization(READ_SLEEP);
      if (status === bridge.AuthorizationRequestStatus.shouldRequest) {
        throw new SourceError('denied', 'Nightlanes needs to ask for access.');
      }
      // The bridge throws on null, and a date filter would hide backdated
      // changes from an anchored query.
      const date = { startDate: from ?? undefined, endDate: to ?? undefined };
      const result = await bridge.queryCategorySamplesWithAnchor(SLEEP, {
        limit: NO_LIMIT,
        anchor: anchor ?? undefined,
        filter: anchor === null && (from || to) ? { date } : undefined,
      });
      const [oldest] = await bridge.queryCategorySamples(SLEEP, {
        limit: 1,
        ascending: true,
      });
      const limits = await bridge.getEarliestAuthorizedSampleDates([SLEEP]);
      return {
        samples: withoutDeleted(result).map(toSample),
        deletedIds: result.deletedSamples.map(({ uuid }) => uuid),
        // Refused access looks like an empty store, and an anchor taken then
        // could stand after all the history that it hid.
        anchor: oldest ? result.newAnchor || null : anchor,
        oldest: oldest ? toSample(oldest) : null,
        hiddenBefore: limits[SLEEP]?.getTime() ?? null,
      };
    });
  }

  subscribe(onChange: () => Promise<void>): () => void {
    const { bridge } = this;
    let stopped = false;
    // Without the background observer first, a subscription hears only of
    // samples that start after now, which last night's sleep never does.
    const subscription = bridge
      .configureBackgroundTypes([SLEEP], bridge.UpdateFrequency.immediate)
      .then(() =>
        stopped
          ? null
          : bridge.subscribeToChanges(SLEEP, () => {
              void onChange();
            }),
      )
      // The app still syncs each time it comes to the front.
      .catch(() => null);
    return () => {
      stopped = true;
      void subscription.then((active) => active?.remove());
    };
  }

  private async guarded<T>(call: () => Promise<T>): Promise<T> {
    if (!this.bridge.isHealthDataAvailable()) {
      throw new SourceError(
        'unavailable',
        'Apple Health is not available on this device.',
      );
    }
    try {
      return await call();
    } catch (error) {
      throw error instanceof SourceError ? error : explain(String(error));
    }
  }
}

/** The bridge's errors have no code, only the text of an `NSError`. */
function explain(text: string): SourceError {
  if (/com\.apple\.healthkit\b[^]*Code=6\b/.test(text)) {
    return new SourceError('later', 'The phone is locked.');
  }
  if (/Invalid base64 string|Error recreating/.test(text)) {
    return new SourceError('staleAnchor', 'Apple Health lost its place.');
  }
  return new SourceError('failed', 'Apple Health could not be read.');
}

type SleepSample = HealthKit.CategorySampleTyped<typeof SLEEP>;

/** A sample saved and deleted since the anchor can stand in both lists. */
function withoutDeleted(
  result: HealthKit.CategorySamplesWithAnchorResponseTyped<typeof SLEEP>,
): SleepSample[] {
  const deleted = new Set(result.deletedSamples.map(({ uuid }) => uuid));
  return result.samples.filter(({ uuid }) => !deleted.has(uuid));
}

function toSample(sample: SleepSample): SourceSample {
  const { source } = sample.sourceRevision;
  const zone = sample.metadata.HKTimeZone;
  return {
    id: sample.uuid,
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    stage: STAGES[sample.value] ?? 'unknown',
    sourceId: source.bundleIdentifier,
    sourceName: source.name,
    timeZone: typeof zone === 'string' ? zone : undefined,
  };
}
