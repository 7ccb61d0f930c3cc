import { useLayoutEffect, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { sameItems } from '../../utils/collections';

const DURATION_MS = 280;
const ease = Easing.out(Easing.cubic);

/**
 * Moves to new numbers over a few frames, or at once if `animates` says no.
 * It costs nothing until they change, which keeps rows cheap to scroll.
 */
export function useTween(
  target: readonly number[],
  animates: () => boolean,
): readonly number[] {
  const [tween, setTween] = useState({ target, now: target });
  if (!sameItems(target, tween.target)) {
    setTween({ target, now: animates() ? tween.now : target });
  }

  const latest = useRef(tween.now);
  useLayoutEffect(() => {
    latest.current = tween.now;
  });
  useLayoutEffect(() => {
    const from = latest.current;
    const to = tween.target;
    if (from === to) {
      return;
    }
    let began: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      began ??= time;
      const share = ease((time - began) / DURATION_MS);
      const now =
        share < 1 ? to.map((end, i) => from[i] + (end - from[i]) * share) : to;
      setTween({ target: to, now });
      if (share < 1) {
        frame = requestAnimationFrame(step);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [tween.target]);

  return tween.now;
}
