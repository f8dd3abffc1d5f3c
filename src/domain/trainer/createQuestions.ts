import sortBy from 'lodash-es/sortBy';

import { getCard } from '../cards/deck';
import { type RandomSource, shuffleItems } from '../random/random';
import { getQuestionCount, type TrainerConfig } from './trainerSetup';

/**
 * Returns the card id of each question. A set smaller than the question count repeats in whole
 * passes, and no card is asked twice in a row unless it is the only one.
 */
export function createQuestions(config: TrainerConfig, random: RandomSource): number[] {
  if (config.cardIds.length === 0) throw new Error('Expected at least 1 id in cardIds, received 0');

  const questionCount = getQuestionCount(config);
  const canonicalIds = sortBy(config.cardIds, cardId => getCard(cardId).canonicalOrder);
  const questions: number[] = [];
  while (questions.length < questionCount) {
    const pass = config.order === 'random' ? shuffleItems(canonicalIds, random) : [...canonicalIds];
    if (pass[0] === questions.at(-1)) pass.reverse();
    questions.push(...pass);
  }
  return questions.slice(0, questionCount);
}
