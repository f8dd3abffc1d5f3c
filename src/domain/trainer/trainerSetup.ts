import { z } from 'zod/v3';

import { serializeCardFilter } from '../cards/cardFilter';

export const trainerSetupSchema = z.object({
  prompt: z.enum(['upperVerse', 'torifuda']).default('upperVerse'),
  questionCount: z
    .union([z.literal(10), z.literal(20), z.literal(50), z.literal('all')])
    .default(10),
  order: z.enum(['random', 'canonical']).default('random'),
  inputMethod: z.enum(['keyboard', 'pad']).default('keyboard'),
});

/** The choices that Trainer Setup remembers. */
export type TrainerSetup = z.infer<typeof trainerSetupSchema>;

export type TrainerPrompt = TrainerSetup['prompt'];

/** Describes one run. Serialisable, so it can be a route parameter. */
export interface TrainerConfig extends Pick<TrainerSetup, 'prompt' | 'questionCount' | 'order'> {
  readonly cardIds: readonly number[];
  readonly filterDesc: string;
  /** Set if finishing the run completes a lesson. */
  readonly lessonId?: string;
}

export function getQuestionCount({ questionCount, cardIds }: TrainerConfig): number {
  return questionCount === 'all' ? cardIds.length : questionCount;
}

/** Describes a run that asks each of `cardIds` once, in random order. */
export function createDrillConfig(
  cardIds: readonly number[],
  prompt: TrainerPrompt = 'torifuda',
): TrainerConfig {
  const uniqueCardIds = [...new Set(cardIds)];
  return {
    cardIds: uniqueCardIds,
    filterDesc: serializeCardFilter({ cardIds: uniqueCardIds }),
    prompt,
    questionCount: 'all',
    order: 'random',
  };
}

const MIN_REPEATED_QUESTION_COUNT = 10;

/** Like `createDrillConfig`, but a small set repeats until it fills 10 questions. */
export function createRepeatedDrillConfig(cardIds: readonly number[]): TrainerConfig {
  const config = createDrillConfig(cardIds);
  return config.cardIds.length < MIN_REPEATED_QUESTION_COUNT
    ? { ...config, questionCount: MIN_REPEATED_QUESTION_COUNT }
    : config;
}
