import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { sameItems } from '../../utils/collections';

const DURATION_MS = 280;
const easeOut = Easing.out(Easing.cubic);

/**
 * Interpolates from the displayed values to a new `target`. It jumps instead if
 * `resetKey` changed too, or if `shouldAnimate` returns false. Unlike a shared
 * value per bar segment, it adds no cost to a row whose `target` is constant.
 */
export function useTween(
  target: readonly number[],
  resetKey: number,
  shouldAnimate: () => boolean,
): readonly number[] {
  const [tween, setTween] = useState({
    resetKey,
    from: target,
    to: target,
    values: target,
  });
  const { from, to, values } = tween;

  if (resetKey !== tween.resetKey || !sameItems(target, to)) {
    const isAnimated = resetKey === tween.resetKey && shouldAnimate();
    const startValues = isAnimated ? values : target;
    setTween({ resetKey, from: startValues, to: target, values: startValues });
  }

  useEffect(() => {
    if (from === to) {
      return;
    }
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function updateValues(time) {
      startTime ??= time;
      const progress = easeOut(Math.min((time - startTime) / DURATION_MS, 1));
      const nextValues = to.map(
        (end, i) => from[i] * (1 - progress) + end * progress,
      );
      // A frame can run after `to` has changed and before this effect's cleanup.
      setTween((current) =>
        current.to === to ? { ...current, values: nextValues } : current,
      );
      if (progress < 1) {
        frameId = requestAnimationFrame(updateValues);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [from, to]);

  return values;
}
