const VALUES = ['inBed', 'asleepUnspecified', 'awake', 'core', 'deep', 'rem'];
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

/** The HealthKit bridge as its source and documentation describe it, quirks included. */
export class HealthKitStandIn {
  AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
  UpdateFrequency = { immediate: 1 };
  available = true;
  requested = null;
  allowed = true;
  locked = false;
  sharedFrom = null;
  stored = new Map();
  log = [];
  backgroundReady = false;
  observer = null;

  save(samples) {
    for (const {
      id,
      start,
      end,
      stage,
      sourceId,
      sourceName,
      timeZone,
    } of samples) {
      const sample = {
        uuid: id,
        startDate: new Date(start),
        endDate: new Date(end),
        value: VALUES.includes(stage) ? VALUES.indexOf(stage) : Number(stage),
        sourceRevision: {
          source: { name: sourceName, bundleIdentifier: sourceId },
        },
        metadata: timeZone ? { HKTimeZone: timeZone } : {},
      };
      this.stored.set(id, sample);
      this.log.push(sample);
    }
  }

  remove(ids) {
    for (const uuid of ids) {
      this.stored.delete(uuid);
      this.log.push({ uuid, metadata: {} });
    }
  }

  async signal() {
    this.observer?.({ typeIdentifier: SLEEP });
  }

  isHealthDataAvailable = () => this.available;

  /** True means "was asked", also after a refusal. */
  requestAuthorization = async (request) => Boolean((this.requested = request));

  getRequestStatusForAuthorization = async () => (this.requested ? 2 : 1);

  getEarliestAuthorizedSampleDates = async () =>
    this.sharedFrom ? { [SLEEP]: new Date(this.sharedFrom) } : {};

  queryCategorySamples = async (_, { limit, ascending }) =>
    this.readable([...this.stored.values()])
      .sort((a, b) => (a.startDate - b.startDate) * (ascending ? 1 : -1))
      .slice(0, limit);

  queryCategorySamplesWithAnchor = async (_, { limit, anchor, filter }) => {
    const { startDate = -Infinity, endDate = Infinity } = filter?.date ?? {};
    if (
      [anchor, filter, startDate, endDate].includes(null) ||
      limit === undefined
    ) {
      throw new Error('Value is null, expected a value');
    }
    if (anchor && !/^\d+$/.test(anchor)) {
      throw new Error(`Invalid base64 string: ${anchor}`);
    }
    const since = this.log.slice(Number(anchor ?? 0));
    const saved = anchor
      ? since.filter((entry) => entry.startDate)
      : [...this.stored.values()];
    return {
      samples: this.readable(saved).filter(
        (s) => s.endDate >= startDate && s.startDate < endDate,
      ),
      deletedSamples: this.allowed
        ? since.filter((entry) => !entry.startDate)
        : [],
      // The worse of two possibilities: it moves on even while access is off.
      newAnchor: String(this.log.length),
    };
  };

  configureBackgroundTypes = async () => {
    this.observer = null;
    this.backgroundReady = this.requested !== null;
    return true;
  };

  /** Without the background observer, it would never match last night's sleep. */
  subscribeToChanges = (_, callback) => {
    this.observer = this.backgroundReady ? callback : null;
    return { remove: () => (this.observer = null) };
  };

  readable(samples) {
    if (!this.requested || this.locked) {
      throw new Error(
        `Error Domain=com.apple.healthkit Code=${this.locked ? 6 : 5} "Nicht verfügbar"`,
      );
    }
    return this.allowed
      ? samples.filter((s) => s.startDate >= (this.sharedFrom ?? 0))
      : [];
  }
}
