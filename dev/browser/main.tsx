import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { appActivity } from '../../src/services/appActivity';
import { fakeDevice } from '../fakeDevice';
import { DevPanel } from './DevPanel';
import { switches } from './switches';
import { WorkerSource } from './WorkerSource';

/** The database is cleared after a reload, when no sync can write to it. */
const WIPE_KEY = 'fresh-install';

const source = new WorkerSource();
const storage = createAsyncStorage('nightlanes');
const device = fakeDevice({
  timeZone: () => switches.zone,
  uses24HourClock: () => switches.uses24Hours,
  isForeground: appActivity.isForeground,
  waitUntilIdle: appActivity.waitUntilIdle,
  // A visit to the panel counts as leaving the app, since it can change the zone.
  onForeground(listener) {
    const stops = [
      appActivity.onForeground(listener),
      source.subscribe(async () => listener()),
    ];
    return () => stops.forEach((stop) => stop());
  },
  health: {
    ...fakeDevice().health,
    async openSettings() {
      document.querySelector('details')?.setAttribute('open', '');
    },
  },
});

async function freshInstall(): Promise<void> {
  await source.inTurn((store) => store.forgetPast());
  sessionStorage.setItem(WIPE_KEY, 'yes');
  location.reload();
}

if (sessionStorage.getItem(WIPE_KEY)) {
  await storage.clear();
  sessionStorage.removeItem(WIPE_KEY);
}

createRoot(document.getElementById('app')!).render(
  <App source={source} storage={storage} device={device} />,
);
createRoot(document.getElementById('panel')!).render(
  <DevPanel source={source} onFreshInstall={freshInstall} />,
);
