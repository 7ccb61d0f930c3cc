import type { Device } from '../src/types/services';

/** A phone that is always in front, with whatever `facts` say instead. */
export function fakeDevice(facts: Partial<Device> = {}): Device {
  return {
    now: () => Date.now(),
    timeZone: () => 'UTC',
    uses24HourClock: () => true,
    isForeground: () => true,
    waitUntilIdle: () => new Promise((resolve) => setTimeout(resolve, 0)),
    onForeground: () => () => {},
    hideSplash: () => {},
    health: {
      name: 'Health',
      directions: 'In Health, open Apps, then Nightlanes, and turn on Sleep.',
      openSettings: async () => {},
    },
    ...facts,
  };
}
