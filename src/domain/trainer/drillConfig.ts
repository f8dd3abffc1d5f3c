import { serializeCardFilter } from '../cards/cardFilter';
import type { TrainerConfig, TrainerPrompt } from './trainerSetup';

const MIN_REPEATED_QUESTION_COUNT = 10;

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

/** Like `createDrillConfig`, but a small set repeats until it fills 10 questions. */
export function createRepeatedDrillConfig(cardIds: readonly number[]): TrainerConfig {
  const config = createDrillConfig(cardIds);
  return config.cardIds.length < MIN_REPEATED_QUESTION_COUNT
    ? { ...config, questionCount: MIN_REPEATED_QUESTION_COUNT }
    : config;
}
