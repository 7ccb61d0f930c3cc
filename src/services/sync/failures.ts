import type { Device } from '../../types/services';
import { SourceError } from '../health/SleepSource';
import { DamageError, WriteError } from '../storage/JsonStorage';
import type { Manifest } from '../storage/manifestFormat';

export type Failure = NonNullable<Manifest['failure']>;

/** What to tell the user. Null means "try later", which is no error. */
export function describeFailure(
  error: unknown,
  device: Device,
): Failure | null {
  if (error instanceof SourceError) {
    return error.kind === 'later'
      ? null
      : {
          status: error.kind === 'denied' ? 'denied' : 'error',
          message: error.message,
        };
  }
  if (error instanceof WriteError || error instanceof DamageError) {
    const message =
      error instanceof WriteError
        ? 'Nightlanes could not save, so your phone’s storage may be full. Your saved nights are safe. Free some space and try again.'
        : 'Nightlanes could not read its saved nights.';
    return device.isForeground() ? { status: 'error', message } : null;
  }
  const cause = error instanceof Error ? ` ${error.message}` : '';
  return {
    status: 'error',
    message: `Nightlanes could not read from ${device.health.name}.${cause}`,
  };
}
