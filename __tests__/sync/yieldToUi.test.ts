import { fakeDevice } from '../../dev/fakeDevice';
import { createYieldToUi } from '../../src/services/sync/SyncRun';

/** Returns how often `waitUntilIdle` is called after steps of `durationsMs`. */
async function countWaits(durationsMs, isForeground = true) {
  const waitUntilIdle = jest.fn().mockResolvedValue();
  const yieldToUi = createYieldToUi(
    fakeDevice({ waitUntilIdle, isForeground: () => isForeground }),
  );
  for (const durationMs of durationsMs) {
    jest.advanceTimersByTime(durationMs);
    await yieldToUi();
  }
  return waitUntilIdle.mock.calls.length;
}

beforeEach(() => jest.useFakeTimers());

test('waits for the UI after each long step', async () => {
  expect(await countWaits([30, 30, 30])).toBe(3);
});

test('short steps share one time slice', async () => {
  expect(await countWaits([10, 10, 10, 10])).toBe(1);
});

test('never waits in the background', async () => {
  expect(await countWaits([30, 30], false)).toBe(0);
});
