import { act, renderHook } from '@testing-library/react-native';
import { useTween } from '../../src/screens/NightsList/useTween';

const INITIAL_PROPS = { target: [0], resetKey: 1, shouldAnimate: true };

jest.useFakeTimers();

/** Renders the hook with a target of 0, and then with a target of 100. */
function renderTargetChange(changedProps = {}) {
  const { result, rerender } = renderHook(
    ({ target, resetKey, shouldAnimate }) =>
      useTween(target, resetKey, () => shouldAnimate),
    { initialProps: INITIAL_PROPS },
  );
  rerender({ ...INITIAL_PROPS, target: [100], ...changedProps });
  return result;
}

test('passes through intermediate values', () => {
  const result = renderTargetChange();
  act(() => jest.advanceTimersByTime(100));
  expect(result.current[0]).toBeGreaterThan(0);
  expect(result.current[0]).toBeLessThan(100);
});

test('ends exactly at the target', () => {
  const result = renderTargetChange();
  act(() => jest.advanceTimersByTime(400));
  expect(result.current).toEqual([100]);
});

test('jumps to the target if resetKey changed', () => {
  expect(renderTargetChange({ resetKey: 2 }).current).toEqual([100]);
});

test('jumps to the target if shouldAnimate returns false', () => {
  expect(renderTargetChange({ shouldAnimate: false }).current).toEqual([100]);
});
