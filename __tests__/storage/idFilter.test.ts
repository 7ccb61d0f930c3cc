import { createHash } from 'node:crypto';
import {
  buildIdFilter,
  mayHoldAny,
  probesOf,
} from '../../src/services/storage/idFilter';

function generateIds(seed, count) {
  return Array.from({ length: count }, (_, index) =>
    createHash('sha1').update(`${seed}-${index}`).digest('hex'),
  );
}

const storedIds = generateIds('stored', 10_000);
const filter = buildIdFilter(storedIds);
const matchesFilter = (id) => mayHoldAny(filter, probesOf([id]));

test('has no false negatives', () => {
  expect(storedIds.every(matchesFilter)).toBe(true);
});

// Each false positive makes a sync read one block of samples.
test('has fewer than 1 false positive in 25,000 ids', () => {
  const falsePositives = generateIds('absent', 250_000).filter(matchesFilter);
  expect(falsePositives.length).toBeLessThan(10);
});
