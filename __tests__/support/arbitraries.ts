import fc from 'fast-check';
import { MINUTE_MS } from '../../src/sleep/time';
import { at, TODAY } from './samples';

export const SOURCES = ['Watch', 'Ring', 'App'];
/** A coarse grid makes ties and touching edges common. */
export const GRID_MS = 30 * MINUTE_MS;

/** A sample without an id, some `ages` nights ago, in zones up to 25 h apart. */
export const anySample = (ages) =>
  fc
    .record({
      age: ages,
      slot: fc.nat(47),
      length: fc.oneof(fc.integer({ min: 1, max: 8 }), fc.nat(49)),
      stage: fc.constantFrom(
        'core',
        'deep',
        'rem',
        'awake',
        'inBed',
        'asleepUnspecified',
      ),
      source: fc.constantFrom(...SOURCES),
      timeZone: fc.constantFrom(
        undefined,
        undefined,
        'Pacific/Kiritimati',
        'Pacific/Pago_Pago',
      ),
    })
    .map(({ age, slot, length, source, ...rest }) => {
      const start = at(TODAY - age, '18:00') + slot * GRID_MS;
      return {
        start,
        end: start + length * GRID_MS,
        sourceId: source,
        sourceName: source,
        ...rest,
      };
    });
