const NUMBERS = {
  inBed: 0,
  awake: 1,
  asleepUnspecified: 2,
  core: 4,
  deep: 5,
  rem: 6,
};
const PAGE = 7;

const iso = (ms) => new Date(ms).toISOString().replace('.000', '');
const refusal = (code, message = code) =>
  Object.assign(new Error(message), { code });

/**
 * The Health Connect bridge with its patch, background fetch and `AppState`,
 * as their source and documentation describe them, quirks included.
 */
export class HealthConnectStandIn {
  SdkAvailabilityStatus = { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 };
  status = 3;
  willGrant = [
    'SleepSession',
    'ReadHealthDataHistory',
    'BackgroundAccessPermission',
  ];
  granted = [];
  /** Where reading stops without the history permission. */
  sharedFrom = 0;
  quota = Infinity;
  oldestToken = 0;
  currentState = 'active';
  watchers = new Set();
  stored = new Map();
  log = [];
  finished = [];

  /** Saves the samples as the stages of one record. */
  saveRecord(id, samples, fields = {}) {
    const record = {
      startTime: iso(samples[0].start),
      endTime: iso(samples.at(-1).end),
      startZoneOffset: null,
      title: null,
      stages: samples.map(({ start, end, stage }) => ({
        startTime: iso(start),
        endTime: iso(end),
        stage: NUMBERS[stage] ?? Number(stage),
      })),
      metadata: { id, dataOrigin: samples[0].sourceId },
      ...fields,
    };
    this.stored.set(id, record);
    this.log.push({ record });
  }

  save(samples) {
    samples.forEach((sample) => this.saveRecord(sample.id, [sample]));
  }

  remove(ids) {
    for (const recordId of ids) {
      this.stored.delete(recordId);
      this.log.push({ recordId });
    }
  }

  moveTo(state) {
    this.currentState = state;
    [...this.watchers].forEach((watcher) => watcher(state));
  }

  async signal() {
    await this.onWake?.('task');
  }

  addEventListener = (_, watcher) => {
    this.watchers.add(watcher);
    return { remove: () => this.watchers.delete(watcher) };
  };

  configure = async (schedule, onWake) =>
    Object.assign(this, { schedule, onWake });
  stop = async () => (this.onWake = null);
  finish = (taskId) => this.finished.push(taskId);
  registerHeadlessTask = (task) => (this.headlessTask = task);

  getSdkStatus = async () => this.status;
  initialize = async () => (this.initialized = true);

  requestPermission = async (requested) => {
    this.requested = requested;
    this.granted = this.willGrant;
    return this.getGrantedPermissions();
  };

  getGrantedPermissions = async () => {
    if (!this.initialized) {
      throw refusal('CLIENT_NOT_INITIALIZED');
    }
    return this.granted.map((recordType) => ({
      accessType: 'read',
      recordType,
    }));
  };

  readRecords = async (_, { timeRangeFilter, pageToken, pageSize = PAGE }) => {
    this.spendQuota();
    const startOf = (record) => Date.parse(record.startTime);
    const limit = this.granted.includes('ReadHealthDataHistory')
      ? 0
      : this.sharedFrom;
    const silent =
      this.currentState !== 'active' &&
      !this.granted.includes('BackgroundAccessPermission');
    const found = [...(silent ? [] : this.stored.values())]
      .filter(
        (record) =>
          startOf(record) >= Math.max(startOf(timeRangeFilter), limit),
      )
      .filter((record) => startOf(record) < Date.parse(timeRangeFilter.endTime))
      .sort((a, b) => startOf(a) - startOf(b));
    const next = Number(pageToken ?? 0) + pageSize;
    const records = found.slice(next - pageSize, next);
    if (records.some((record) => record.startTime >= record.endTime)) {
      throw refusal(
        'ARGUMENT_VALIDATION_ERROR',
        'startTime must be before endTime.',
      );
    }
    return { records, pageToken: next < found.length ? String(next) : '' };
  };

  getChanges = async ({ changesToken = String(this.log.length) }) => {
    this.spendQuota();
    if (!/^\d+$/.test(changesToken)) {
      throw refusal('ARGUMENT_VALIDATION_ERROR', 'Invalid token');
    }
    const from = Number(changesToken);
    const changesTokenExpired = from < this.oldestToken;
    const changes = changesTokenExpired
      ? []
      : this.log.slice(from, from + PAGE);
    return {
      upsertionChanges: changes.filter((change) => change.record),
      deletionChanges: changes.filter((change) => change.recordId),
      nextChangesToken: String(from + changes.length),
      hasMore: !changesTokenExpired && from + PAGE < this.log.length,
      changesTokenExpired,
    };
  };

  spendQuota() {
    if (!this.granted.includes('SleepSession')) {
      throw refusal('PERMISSION_ERROR');
    }
    if (this.quota-- <= 0) {
      throw refusal(
        'UNDERLYING_ERROR',
        'Rate limited request quota has been exceeded',
      );
    }
  }
}
