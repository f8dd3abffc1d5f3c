import { z } from 'zod/v3';

export const flowSetupSchema = z.object({
  mode: z.enum(['reveal', 'say']).default('reveal'),
  invertsCards: z.boolean().default(false),
});

export interface FlowConfig extends z.infer<typeof flowSetupSchema> {
  readonly cardIds: readonly number[];
  readonly filterDesc: string;
}
