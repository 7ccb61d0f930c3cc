import { useDeferredValue } from 'react';
import { useDelayedFlag } from './useDelayedFlag';

const TIMEOUT_MS = 500;

/**
 * Like `useDeferredValue`, but returns `value` after at most `TIMEOUT_MS`. Every
 * store update restarts a deferred render, so an import would otherwise starve it.
 */
export function useDeferredValueWithTimeout<T>(value: T, initialValue: T): T {
  // eslint-disable-next-line no-restricted-syntax
  const deferredValue = useDeferredValue(value, initialValue);
  const hasTimedOut = useDelayedFlag(deferredValue !== value, TIMEOUT_MS);
  return hasTimedOut ? value : deferredValue;
}
