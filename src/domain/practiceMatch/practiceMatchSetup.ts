import { z } from 'zod/v3';

export const practiceMatchSetupSchema = z.object({
  cardsPerSide: z.union([z.literal(25), z.literal(8)]).default(25),
  opponentLevel: z.number().int().min(1).max(5).default(1),
  tempo: z.enum(['slow', 'normal', 'fast']).default('normal'),
});

export type PracticeMatchSetup = z.infer<typeof practiceMatchSetupSchema>;

/** The time from one kana of the reading to the next. */
export const KANA_INTERVALS_MS: Record<PracticeMatchSetup['tempo'], number> = {
  slow: 500,
  normal: 300,
  fast: 200,
};
