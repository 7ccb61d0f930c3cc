import {
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
} from 'react';

/**
 * Mounts and updates `children` in a later, interruptible render, so that the
 * content above them is painted first.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
