import {
  type SleepPage,
  type SleepSource,
  SourceError,
} from '../src/services/health/SleepSource';
import type { SourceSample } from '../src/sleep/types';

/**
 * A health store in memory. As in the real ones, anchors follow the order of
 * saving, and a sample that crosses a page's edge comes back on both sides.
 */
export class FakeSleepSource implements SleepSource {
  /** Returns nothing, as HealthKit does when access is off. */
  returnsNothing = false;
  hiddenBefore: number | null = null;
  failure: SourceError | null = null;
  delayMs = 0;

  private readonly stored = new Map<string, SourceSample>();
  /** The id of each save and deletion, in order. An anchor is a place in it. */
  private readonly log: string[] = [];
  private readonly listeners = new Set<() => Promise<void>>();
  private era = 0;
  private oldestSeen: { at: string; sample: SourceSample | null } | null = null;

  constructor(samples: readonly SourceSample[] = []) {
    this.save(samples);
  }

  get samples(): SourceSample[] {
    return [...this.stored.values()];
  }

  save(samples: readonly SourceSample[]): void {
    for (const sample of samples) {
      this.stored.set(sample.id, sample);
      this.log.push(sample.id);
    }
  }

  /** With `forget`, no deletion is reported, as happens to old ones in HealthKit. */
  remove(ids: readonly string[], forget = false): void {
    for (const id of ids) {
      this.stored.delete(id);
      if (!forget) {
        this.log.push(id);
      }
    }
  }

  /** Saves and deletes only what differs. */
  replaceAll(samples: readonly SourceSample[]): void {
    const wanted = new Map(samples.map((sample) => [sample.id, sample]));
    this.remove([...this.stored.keys()].filter((id) => !wanted.has(id)));
    this.save(
      [...wanted.values()].filter((sample) => {
        const old = this.stored.get(sample.id);
        return !old || JSON.stringify(old) !== JSON.stringify(sample);
      }),
    );
  }

  expireAnchors(): void {
    this.era++;
  }

  async signal(): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener()));
  }

  async requestRead(): Promise<void> {}

  async readPage(
    from: Date | null,
    to: Date | null,
    anchor: string | null,
  ): Promise<SleepPage> {
    if (this.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
    if (this.failure) {
      throw this.failure;
    }
    if (this.returnsNothing) {
      return {
        samples: [],
        deletedIds: [],
        anchor,
        oldest: null,
        hiddenBefore: null,
      };
    }
    const changed = anchor === null ? [] : this.changedSince(anchor);
    const samples =
      anchor === null
        ? this.between(from?.getTime() ?? -Infinity, to?.getTime() ?? Infinity)
        : changed.flatMap((id) => this.stored.get(id) ?? []);
    return {
      samples: samples.filter((sample) => this.isShared(sample)),
      deletedIds: changed.filter((id) => !this.stored.has(id)),
      anchor: `${this.era}:${this.log.length}`,
      oldest: this.oldest(),
      hiddenBefore: this.hiddenBefore,
    };
  }

  subscribe(onChange: () => Promise<void>): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  private changedSince(anchor: string): string[] {
    const [era, place] = anchor.split(':').map(Number);
    if (era !== this.era || !(place <= this.log.length)) {
      throw new SourceError(
        'staleAnchor',
        'The store does not know this anchor.',
      );
    }
    return [...new Set(this.log.slice(place))];
  }

  /** A sample with an unreadable time falls outside no range. */
  private between(from: number, to: number): SourceSample[] {
    const found: SourceSample[] = [];
    this.stored.forEach((sample) => {
      if (!(sample.start >= to || (sample.end < from && sample.start < from))) {
        found.push(sample);
      }
    });
    return found;
  }

  private isShared({ start }: SourceSample): boolean {
    return !(start < (this.hiddenBefore ?? -Infinity));
  }

  private oldest(): SourceSample | null {
    const at = `${this.log.length} ${this.stored.size} ${this.hiddenBefore}`;
    if (this.oldestSeen?.at !== at) {
      const sample = this.samples.reduce<SourceSample | null>(
        (oldest, each) =>
          each.start < (oldest?.start ?? Infinity) && this.isShared(each)
            ? each
            : oldest,
        null,
      );
      this.oldestSeen = { at, sample };
    }
    return this.oldestSeen.sample;
  }
}
