import { AppState, Linking } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import * as HealthConnect from 'react-native-health-connect';
import type { PlatformHealth } from '../../types/services';
import { syncWhenHeadless } from '../health/backgroundFetch';
import { HealthConnectSource } from '../health/HealthConnectSource';

const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';

export const platformHealth: PlatformHealth = {
  source: new HealthConnectSource(HealthConnect, BackgroundFetch, AppState),
  about: {
    name: 'Health Connect',
    directions:
      'In Health Connect, open App permissions, then Nightlanes. Allow Sleep and, under Additional access, past data.',
    async openSettings() {
      const status = await HealthConnect.getSdkStatus();
      // Opening the settings of a missing Health Connect crashes.
      if (status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) {
        HealthConnect.openHealthConnectSettings();
      } else {
        await Linking.openURL(STORE_PAGE).catch(() => Linking.openSettings());
      }
    },
  },
  onHeadlessWake: (sync) => syncWhenHeadless(BackgroundFetch, sync),
};
