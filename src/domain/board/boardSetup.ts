import { z } from 'zod/v3';

const cardsPerSideSchema = z.union([z.literal(4), z.literal(8), z.literal(16), z.literal(25)]);

export const simulatorSetupSchema = z.object({ cardsPerSide: cardsPerSideSchema.default(25) });

export const blindSetupSchema = z.object({ cardsPerSide: cardsPerSideSchema.default(25) });
