import { act, renderHook } from '@testing-library/react-native';
import React from 'react';
import { useDeferredValueWithTimeout } from '../../src/hooks/useDeferredValueWithTimeout';

const advanceTime = (ms) => act(() => jest.advanceTimersByTime(ms));

/** Simulates a deferred render that never completes. */
function renderStarvedHook() {
  jest.spyOn(React, 'useDeferredValue').mockReturnValue('initial');
  return renderHook((value) => useDeferredValueWithTimeout(value, 'initial'), {
    initialProps: 'first',
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('returns the deferred value before the timeout', () => {
  const { result } = renderStarvedHook();
  advanceTime(999);
  expect(result.current).toBe('initial');
});

test('returns the current value after the timeout', () => {
  const { result } = renderStarvedHook();
  advanceTime(1000);
  expect(result.current).toBe('first');
});

test('a new value does not restart the timeout', () => {
  const { result, rerender } = renderStarvedHook();
  advanceTime(900);
  rerender('second');
  advanceTime(100);
  expect(result.current).toBe('second');
});
