import { z } from 'zod/v3';

export const flowSetupSchema = z.object({
  mode: z.enum(['reveal', 'say']).default('reveal'),
});
