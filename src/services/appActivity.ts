import { AppState } from 'react-native';
import type { Device } from '../types/services';

export const appActivity: Pick<Device, 'isForeground' | 'onForeground'> = {
  isForeground: () => AppState.currentState !== 'background',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
