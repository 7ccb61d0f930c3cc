import { proxy, type Remote } from 'comlink';
import { type ReactElement, useState } from 'react';
import { formatCount } from '../../src/utils/format';
import { HISTORIES, type HistoryName } from '../histories/generate';
import type { Store } from './storeWorker';
import {
  type Behaviour,
  BEHAVIOURS,
  BROWSER_ZONE,
  setSwitches,
  switches,
} from './switches';
import type { WorkerSource } from './WorkerSource';

/** As in page.css. */
const WIDE_WINDOW = '(min-width: 1000px) and (min-height: 600px)';

interface Props {
  source: WorkerSource;
  onFreshInstall(): void;
}

export function DevPanel({ source, onFreshInstall }: Props): ReactElement {
  const [status, setStatus] = useState('');
  const [seed, setSeed] = useState(1);

  const run = (
    task: (store: Remote<Store>) => Promise<string | void>,
  ): void => {
    setStatus('Working…');
    source.change(task).then(
      (outcome) => setStatus(outcome ?? 'Done.'),
      (error: Error) => setStatus(`The store is unchanged. ${error.message}`),
    );
  };
  const load = (file: File): void =>
    run(async (store) => {
      // Progress comes by another channel, and can arrive after the result.
      let reading = true;
      const onProgress = (share: number): void => {
        if (reading) {
          setStatus(`Reading the file… ${Math.floor(share * 100)}%`);
        }
      };
      const { count, timeZone } = await store
        .load(file, proxy(onProgress))
        .finally(() => {
          reading = false;
        });
      setSwitches({ zone: timeZone ?? BROWSER_ZONE });
      return `Done. Loaded ${formatCount(count, 'sample')}.`;
    });

  return (
    <details open={matchMedia(WIDE_WINDOW).matches}>
      <summary>Dev panel</summary>
      <label>
        Generate
        <select
          value=""
          onChange={({ target }) => {
            const name = target.value as HistoryName;
            run((store) => store.choose(name, seed, switches.zone));
          }}
        >
          <option value="">Choose…</option>
          {Object.entries(HISTORIES).map(([name, { title }]) => (
            <option key={name} value={name}>
              {title}
            </option>
          ))}
        </select>
      </label>
      <label>
        Seed
        <input
          type="number"
          value={seed}
          onChange={({ target }) => setSeed(Number(target.value))}
        />
      </label>
      <label>
        Load history
        <input
          type="file"
          accept=".json,.xml,.zip"
          onChange={({ target }) => {
            Array.from(target.files ?? []).forEach(load);
            target.value = '';
          }}
        />
      </label>
      <button onClick={() => run((store) => store.addNight(switches.zone))}>
        Add a night
      </button>
      <button onClick={() => run((store) => store.deleteNight(switches.zone))}>
        Delete the newest night
      </button>
      <label>
        The fake store
        <select
          defaultValue={switches.behaviour}
          onChange={({ target }) => {
            setSwitches({ behaviour: target.value as Behaviour });
            run(async () => {});
          }}
        >
          {Object.entries(BEHAVIOURS).map(([name, title]) => (
            <option key={name} value={name}>
              {title}
            </option>
          ))}
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked={switches.signalsChanges}
          onChange={({ target }) =>
            setSwitches({ signalsChanges: target.checked })
          }
        />
        Signal changes to the app
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked={switches.uses24Hours}
          onChange={({ target }) => {
            setSwitches({ uses24Hours: target.checked });
            location.reload();
          }}
        />
        24-hour clock
      </label>
      <button onClick={() => location.reload()}>Restart the app</button>
      <button onClick={onFreshInstall}>Fresh install</button>
      <p role="status">{status}</p>
    </details>
  );
}
