import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { PlatformHealth } from '../../types/services';
import { HealthKitSource } from '../health/HealthKitSource';

export const platformHealth: PlatformHealth = {
  source: new HealthKitSource(HealthKit),
  about: {
    name: 'Apple Health',
    directions:
      'In Health, tap your picture, then Apps, then Nightlanes, and turn on Sleep.',
    // The app's own page in Settings has no Health switches, and this address
    // is undocumented.
    openSettings: () =>
      Linking.openURL('x-apple-health://').catch(() => Linking.openSettings()),
  },
};
