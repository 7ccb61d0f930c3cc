import { z } from 'zod';
import { BASELINES, COMPARE_MODES } from '../../sleep/baselines';
import { SORTS } from '../../sleep/listing';
import { DAY_MIN } from '../../sleep/time';
import { STAGES, WEEKDAYS } from '../../sleep/types';
import { FORMAT } from './manifestFormat';

export const SETTINGS_KEY = `${FORMAT}/settings`;

export const MIN_ZOOM_MIN = 5;
export const MAX_LANES = 12;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** Some of `all`, in its order and at least one. The default is all. */
function someOf<T extends string | number>(all: readonly T[]): z.ZodType<T[]> {
  return z
    .array(z.literal(all))
    .min(1)
    .transform((chosen) => all.filter((item) => chosen.includes(item)))
    .catch([...all]);
}

// Each field falls back alone, so one damaged field costs no other.
const viewSettings = z.object({
  weekdays: someOf(WEEKDAYS),
  visibleStages: someOf(STAGES),
  baseline: z.enum(BASELINES).catch('d30'),
  compareMode: z.enum(COMPARE_MODES).catch('diff'),
  sortBy: z.enum(SORTS).catch('date'),
  timelineZoomMin: z.number().min(MIN_ZOOM_MIN).max(DAY_MIN).catch(720),
  /** Minutes after 18:00. */
  timelineOffsetMin: z.number().min(0).max(DAY_MIN).catch(180),
  laneCount: z.int().min(1).max(MAX_LANES).catch(7),
  timelineLayout: z.enum(['columns', 'rows']).catch('columns'),
});

export const storedSettings = viewSettings.extend({
  theme: z.enum(THEME_CHOICES).catch('system'),
  gesturesExplained: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof storedSettings>;

export const DEFAULT_VIEW = viewSettings.parse({});
export const DEFAULT_PREFERENCES = storedSettings.parse({});
