import { AppState } from 'react-native';
import type { Device } from '../types/services';

// React Native provides this global, but its type definitions omit it.
declare function requestIdleCallback(
  callback: () => void,
  options: { timeout: number },
): void;

const IDLE_TIMEOUT_MS = 1000;

export const appActivity: Pick<
  Device,
  'isForeground' | 'onForeground' | 'waitUntilIdle'
> = {
  isForeground: () => AppState.currentState !== 'background',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  waitUntilIdle: () =>
    new Promise((resolve) => {
      requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
    }),
};
