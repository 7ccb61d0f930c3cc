import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { differences } from '../../dev/cli/differences';
import { readHistoryFile } from '../../dev/histories/historyFile';
import { importedNights } from '../../dev/importedNights';

const FOLDER = join(__dirname, '../fixtures/cases');

test.each(readdirSync(FOLDER))('%s imports as expected', async (name) => {
  const history = await readHistoryFile(
    new Blob([readFileSync(join(FOLDER, name))]),
  );
  expect(differences(await importedNights(history), history.expected)).toEqual(
    [],
  );
});

test('the comparison finds a wrong number and a missing night', () => {
  const expected = [{ key: '2026-01-10', minutes: { deep: 50 } }];
  expect(
    differences([{ ...expected[0], minutes: { deep: 50.02 } }], expected),
  ).toEqual(['nights.2026-01-10.minutes.deep: 50.02 found, 50 expected']);
  expect(differences([], expected)).toEqual(['nights: 0 found, 1 expected']);
});
