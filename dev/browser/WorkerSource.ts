import { type Remote, wrap } from 'comlink';
import {
  type SleepPage,
  type SleepSource,
  SourceError,
} from '../../src/services/health/SleepSource';
import type { Store } from './storeWorker';
import { switches } from './switches';

/** The page's end of the fake store. Reads and changes keep their order. */
export class WorkerSource implements SleepSource {
  private readonly store = wrap<Store>(
    new Worker(new URL('./storeWorker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  private readonly changes = new EventTarget();
  private queue: Promise<unknown> = this.store.open(switches.zone);

  async requestRead(): Promise<void> {}

  async readPage(
    ...request: Parameters<SleepSource['readPage']>
  ): Promise<SleepPage> {
    const result = await this.inTurn(async (store) =>
      store.readPage(switches.behaviour, ...request),
    );
    if ('kind' in result) {
      throw new SourceError(result.kind, result.message);
    }
    return result;
  }

  subscribe(onChange: () => Promise<void>): () => void {
    this.changes.addEventListener('change', onChange);
    return () => this.changes.removeEventListener('change', onChange);
  }

  async change<T>(task: (store: Remote<Store>) => Promise<T>): Promise<T> {
    const result = await this.inTurn(task);
    if (switches.signalsChanges) {
      this.changes.dispatchEvent(new Event('change'));
    }
    return result;
  }

  inTurn<T>(task: (store: Remote<Store>) => Promise<T>): Promise<T> {
    const result = this.queue.then(() => task(this.store));
    this.queue = result.catch(() => {});
    return result;
  }
}
