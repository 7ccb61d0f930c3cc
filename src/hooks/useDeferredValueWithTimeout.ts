import { useDeferredValue } from 'react';
import { useDelayedFlag } from './useDelayedFlag';

const TIMEOUT_MS = 1000;

/**
 * Like `useDeferredValue`, but returns `value` after at most `TIMEOUT_MS`. Every
 * store update restarts a deferred render, so a long scroll would starve it.
 */
export function useDeferredValueWithTimeout<T>(value: T, initialValue: T): T {
  // eslint-disable-next-line no-restricted-syntax
  const deferredValue = useDeferredValue(value, initialValue);
  const hasTimedOut = useDelayedFlag(deferredValue !== value, TIMEOUT_MS);
  return hasTimedOut ? value : deferredValue;
}
