import { z } from 'zod/v3';

export const homeCountersSchema = z.object({
  localDate: z.string(),
  /** The number of sessions finished on `localDate`. */
  sessionCount: z.number(),
  /** The lowest Trainer best. */
  bestAverageMs: z.number().nullable(),
});

export type HomeCounters = z.infer<typeof homeCountersSchema>;
