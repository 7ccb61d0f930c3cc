import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { phoneDevice } from './src/services/phone/phoneDevice';
import { platformHealth } from './src/services/phone/platformHealth';
import { SyncEngine } from './src/services/sync/SyncEngine';

const services = {
  source: platformHealth.source,
  storage: createAsyncStorage('nightlanes'),
  device: phoneDevice(platformHealth.about),
};

// Started here, because a background launch mounts no screen.
const engine = SyncEngine.for(services);
engine.start();
platformHealth.onHeadlessWake?.(() => engine.sync());

function Nightlanes() {
  return <App {...services} />;
}

AppRegistry.registerComponent(name, () => Nightlanes);
