import { z } from 'zod';
import type { SourceSample } from '../../src/sleep/types';
import { findZone } from '../../src/sleep/zones';

export interface LoadedHistory {
  samples: SourceSample[];
  /** The phone's zone, if the file gives one. */
  timeZone?: string;
  expected?: unknown;
}

const WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ].*(Z|[+-]\d\d:?\d\d)$/;

/** A time without an offset names no instant, so the app will skip it. */
const instant = z
  .string()
  .regex(WITH_OFFSET)
  .transform((text) => Date.parse(text))
  .catch(NaN);

// A bad time or stage is let through, because skipping it is the app's job.
const historyFile = z.object({
  timeZone: z
    .string()
    .refine((name) => findZone(name) !== null, 'Not a known time zone')
    .optional(),
  samples: z.array(
    z
      .object({
        id: z.string(),
        start: instant,
        end: instant,
        stage: z.string().catch('unknown'),
        sourceName: z.string(),
        timeZone: z.string().optional().catch(undefined),
      })
      .transform((sample) => ({ ...sample, sourceId: sample.sourceName })),
  ),
  expected: z.unknown().optional(),
});

export async function readHistoryFile(file: Blob): Promise<LoadedHistory> {
  let json: unknown;
  try {
    json = JSON.parse(await file.text());
  } catch (error) {
    throw new Error(`It is not JSON: ${(error as Error).message}`);
  }
  const result = historyFile.safeParse(json);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(
      `It is not a sleep history. ${path.join('.') || 'The file'}: ${message}`,
    );
  }
  return result.data;
}
