import { z } from 'zod/v3';

export const practiceMatchSetupSchema = z.object({
  opponentLevel: z.number().int().min(1).max(5).default(1),
});
