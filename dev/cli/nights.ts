import { readFile } from 'node:fs/promises';
import { readHistoryFile } from '../histories/historyFile';
import { importedNights } from '../importedNights';
import { differences } from './differences';

const DIFFERENCES_SHOWN = 10;

async function printNights(file: string, check: boolean): Promise<void> {
  const history = await readHistoryFile(new Blob([await readFile(file)]));
  const nights = await importedNights(history);
  console.log(JSON.stringify(nights));
  if (!check) {
    return;
  }
  if (!Array.isArray(history.expected)) {
    throw new Error('It has no "expected" nights to check against.');
  }
  const found = differences(nights, history.expected);
  if (found.length > 0) {
    throw new Error(
      ['It differs:', ...found.slice(0, DIFFERENCES_SHOWN)].join('\n  '),
    );
  }
  console.error(`${file}: matches`);
}

async function main(words: string[]): Promise<void> {
  const files = words.filter((word) => word !== '--check');
  if (files.length === 0) {
    console.error('Usage: npm run -s nights -- [--check] FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    await printNights(file, files.length < words.length).catch(
      (error: Error) => {
        console.error(`${file}: ${error.message}`);
        process.exitCode = 1;
      },
    );
  }
}

void main(process.argv.slice(2));
