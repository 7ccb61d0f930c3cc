import { useEffect, useState } from 'react';

/** Returns whether `flag` has been continuously true for `delayMs`. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!flag) {
      return;
    }
    const timerId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timerId);
      setHasElapsed(false);
    };
  }, [flag, delayMs]);
  return flag && hasElapsed;
}
