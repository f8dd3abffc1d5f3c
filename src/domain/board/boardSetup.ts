import { z } from 'zod/v3';

const cardsPerSideSchema = z.union([z.literal(4), z.literal(8), z.literal(16), z.literal(25)]);

export type CardsPerSide = z.infer<typeof cardsPerSideSchema>;

export const simulatorSetupSchema = z.object({
  cardsPerSide: cardsPerSideSchema.default(25),
  readCount: z.union([z.literal(10), z.literal(25), z.literal('untilClear')]).default(25),
  showsKimariji: z.boolean().default(false),
});

export const blindSetupSchema = z.object({
  cardsPerSide: cardsPerSideSchema.default(25),
  hiddenSet: z.enum(['all', 'own', 'opponent', 'quarter']).default('all'),
});

export interface SimulatorConfig extends z.infer<typeof simulatorSetupSchema> {
  readonly mode: 'simulator';
}

export interface BlindConfig extends z.infer<typeof blindSetupSchema> {
  readonly mode: 'blind';
  readonly memoriseMs: number;
}

export type BoardConfig = SimulatorConfig | BlindConfig;
