import BootSplash from 'react-native-bootsplash';
import { getTimeZone, uses24HourClock } from 'react-native-localize';
import type { Device } from '../../types/services';
import { appActivity } from '../appActivity';

export function phoneDevice(health: Device['health']): Device {
  return {
    ...appActivity,
    now: Date.now,
    // Asked of the system each time: Hermes keeps the old zone after travel.
    timeZone: getTimeZone,
    uses24HourClock,
    hideSplash() {
      void BootSplash.hide({ fade: true });
    },
    health,
  };
}
