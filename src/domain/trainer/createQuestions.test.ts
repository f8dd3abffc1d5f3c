import fc from 'fast-check';

import { createSeededRandom } from '../../../dev/createSeededRandom';
import { createQuestions } from './createQuestions';
import { createDrillConfig } from './drillConfig';
import type { TrainerConfig } from './trainerSetup';

function createSeededQuestions(cardIds: number[], overrides: Partial<TrainerConfig>, seed = 1) {
  return createQuestions({ ...createDrillConfig(cardIds), ...overrides }, createSeededRandom(seed));
}

it('repeats a small set in canonical order', () => {
  expect(createSeededQuestions([9, 2, 5], { questionCount: 10, order: 'canonical' })).toEqual([
    2, 5, 9, 2, 5, 9, 2, 5, 9, 2,
  ]);
});

it('asks every card once before it repeats any', () => {
  const questions = createSeededQuestions([1, 2, 3, 4, 5, 6, 7], { questionCount: 10 });

  expect(questions.slice(0, 7).sort()).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

it('repeats a set of one card', () => {
  expect(createSeededQuestions([4], { questionCount: 10 })).toEqual([4, 4, 4, 4, 4, 4, 4, 4, 4, 4]);
});

it('never asks a card twice in a row', () => {
  fc.assert(
    fc.property(fc.integer(), seed => {
      expect(createSeededQuestions([1, 2, 3], { questionCount: 50 }, seed).join('')).not.toMatch(
        /11|22|33/,
      );
    }),
    { seed: 1 },
  );
});
