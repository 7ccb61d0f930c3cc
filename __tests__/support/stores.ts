import { FakeSleepSource } from '../../dev/FakeSleepSource';
import { HealthConnectSource } from '../../src/services/health/HealthConnectSource';
import { HealthKitSource } from '../../src/services/health/HealthKitSource';
import { HealthConnectStandIn } from './HealthConnectStandIn';
import { HealthKitStandIn } from './HealthKitStandIn';
import { Phone } from './Phone';

function fill(store, source, samples) {
  store.save(samples);
  return { store, source, phone: new Phone(source) };
}

export function fakeStore(samples = []) {
  const store = new FakeSleepSource();
  return fill(store, store, samples);
}

export function healthKit(samples = []) {
  const store = new HealthKitStandIn();
  return fill(store, new HealthKitSource(store), samples);
}

export function healthConnect(samples = []) {
  const store = new HealthConnectStandIn();
  return fill(store, new HealthConnectSource(store, store, store), samples);
}
