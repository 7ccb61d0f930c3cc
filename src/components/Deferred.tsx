import type { PropsWithChildren, ReactNode } from 'react';
import { useDeferredValueWithTimeout } from '../hooks/useDeferredValueWithTimeout';

/**
 * Mounts and updates `children` in a later, interruptible render, so that the
 * content above them is painted first.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValueWithTimeout(children, null);
}
