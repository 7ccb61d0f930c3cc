import { useLayoutEffect, useState } from 'react';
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
  const [tween, setTween] = useState({ resetKey, from: target, to: target });
  const [values, setValues] = useState(target);

  if (resetKey !== tween.resetKey || !sameItems(target, tween.to)) {
    const isAnimated = resetKey === tween.resetKey && shouldAnimate();
    const from = isAnimated ? values : target;
    setTween({ resetKey, from, to: target });
    setValues(from);
  }

  useLayoutEffect(() => {
    const { from, to } = tween;
    if (from === to) {
      return;
    }
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function updateValues(time) {
      startTime ??= time;
      if (time - startTime >= DURATION_MS) {
        setValues(to);
        return;
      }
      const progress = easeOut((time - startTime) / DURATION_MS);
      setValues(to.map((end, i) => from[i] + (end - from[i]) * progress));
      frameId = requestAnimationFrame(updateValues);
    });
    return () => cancelAnimationFrame(frameId);
  }, [tween]);

  return values;
}
