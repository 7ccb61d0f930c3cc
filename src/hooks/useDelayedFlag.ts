import { useEffect, useState } from 'react';

/** Returns true once `flag` has been true for `delayMs`, until it is false again. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [delayedFlag, setDelayedFlag] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setDelayedFlag(flag), flag ? delayMs : 0);
    return () => clearTimeout(timerId);
  }, [flag, delayMs]);
  return delayedFlag;
}
