import { BlobReader, ZipReader } from '@zip.js/zip.js';
import { SaxesParser } from 'saxes';
import type { SourceSample, SourceStage } from '../../src/sleep/types';
import type { LoadedHistory } from './historyFile';

/** Is told the share of the file that has been read. */
export type OnProgress = (share: number) => void;

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const VALUE_PREFIX = 'HKCategoryValueSleepAnalysis';
const STAGES = new Map<string, SourceStage>([
  ['InBed', 'inBed'],
  ['Asleep', 'asleepUnspecified'],
  ['AsleepUnspecified', 'asleepUnspecified'],
  ['Awake', 'awake'],
  ['AsleepCore', 'core'],
  ['AsleepDeep', 'deep'],
  ['AsleepREM', 'rem'],
]);

class NotAnExport extends Error {}

export function readExportXml(
  file: Blob,
  onProgress: OnProgress,
): Promise<LoadedHistory> {
  return readRecords(file.stream(), file.size, onProgress);
}

/** The export's name varies by language, so it is found by what it holds. */
export async function readExportZip(
  file: Blob,
  onProgress: OnProgress,
): Promise<LoadedHistory> {
  const zip = new ZipReader(new BlobReader(file), { useWebWorkers: false });
  const entries = await zip.getEntries().catch(() => {
    throw new Error('It is not a zip archive, or it is cut short.');
  });
  for (const entry of entries) {
    if (entry.directory || !/\.xml$/i.test(entry.filename)) {
      continue;
    }
    const { readable, writable } = new TransformStream();
    const reading = readRecords(readable, entry.uncompressedSize, onProgress);
    const unzipping = entry
      .getData(writable, { checkSignature: true })
      .then(() => reading);
    try {
      return await Promise.race([reading, unzipping]);
    } catch (error) {
      if (!(error instanceof NotAnExport)) {
        throw new Error(
          `${entry.filename} in the archive cannot be used. ${(error as Error).message}`,
        );
      }
    }
  }
  throw new Error('The archive holds no export from the Health app.');
}

async function readRecords(
  bytes: ReadableStream<BufferSource>,
  size: number,
  onProgress: OnProgress,
): Promise<LoadedHistory> {
  const samples: SourceSample[] = [];
  const parser = new SaxesParser();
  let root: string | undefined;
  let open: SourceSample | undefined;

  parser.on('opentag', ({ name, attributes }) => {
    root ??= name;
    if (root !== 'HealthData') {
      throw new NotAnExport(
        `It is not a Health export: it holds <${root}>, not <HealthData>.`,
      );
    }
    if (name === 'Record' && attributes.type === SLEEP) {
      open = toSample(attributes, samples.length);
    } else if (
      open &&
      name === 'MetadataEntry' &&
      attributes.key === 'HKTimeZone'
    ) {
      open.timeZone = attributes.value;
    }
  });
  parser.on('closetag', ({ name }) => {
    if (open && name === 'Record') {
      // The copy frees the chunk of the file that its strings were cut from.
      samples.push(structuredClone(open));
      open = undefined;
    }
  });
  parser.on('error', ({ message }) => {
    if (!root) {
      throw new NotAnExport('It is not XML.');
    }
    // iOS 16 wrote workouts with an attribute twice.
    if (!message.includes('duplicate attribute')) {
      throw new Error(`Its XML is damaged or cut short, at ${message}`);
    }
  });

  const reader = bytes.pipeThrough(new TextDecoderStream()).getReader();
  let read = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    parser.write(part.value);
    read += part.value.length;
    onProgress(read / size);
  }
  parser.close();
  if (samples.length === 0) {
    throw new Error('The export holds no sleep records.');
  }
  return { samples };
}

function toSample(
  record: Record<string, string | undefined>,
  index: number,
): SourceSample {
  const { sourceName = '', value = '', startDate = '', endDate = '' } = record;
  return {
    id: `export-${index}`,
    start: instantOf(startDate),
    end: instantOf(endDate),
    stage: STAGES.get(value.replace(VALUE_PREFIX, '')) ?? 'unknown',
    sourceId: sourceName,
    sourceName,
  };
}

/** "2026-01-09 23:00:00 -0500". The offset is the phone's at export, not the sleeper's. */
function instantOf(text: string): number {
  return Date.parse(text.replace(/ (\S+) ([+-]\d\d)(\d\d)$/, 'T$1$2:$3'));
}
