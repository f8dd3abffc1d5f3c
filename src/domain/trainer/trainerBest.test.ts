import { buildAnswer } from '../../../test/builders';
import { createDrillConfig } from './drillConfig';
import { getTrainerBestCandidate, getTrainerBestKey } from './trainerBest';

function buildAnswers(cardIds: number[]) {
  return cardIds.map(cardId => buildAnswer({ cardId, reactionMs: 900 }));
}

it('accepts 10 timed answers on 5 cards', () => {
  expect(getTrainerBestCandidate(buildAnswers([1, 2, 3, 4, 5, 1, 2, 3, 4, 5]))).toMatchObject({
    valueMs: 900,
  });
});

it('rejects 10 timed answers on 4 cards', () => {
  expect(getTrainerBestCandidate(buildAnswers([1, 2, 3, 4, 1, 2, 3, 4, 1, 2]))).toBeNull();
});

it('rejects 9 timed answers and a skip', () => {
  const answers = [
    ...buildAnswers([1, 2, 3, 4, 5, 6, 7, 8, 9]),
    buildAnswer({ correct: false, reactionMs: null }),
  ];

  expect(getTrainerBestCandidate(answers)).toBeNull();
});

it('uses one key for the same cards in any order', () => {
  expect(getTrainerBestKey(createDrillConfig([10, 2]))).toBe(
    getTrainerBestKey(createDrillConfig([2, 10])),
  );
});

it.each([
  { prompt: 'upperVerse' },
  { questionCount: 20 },
  { order: 'canonical' },
  { cardIds: [1, 3] },
] as const)('uses another key for %j', overrides => {
  const config = createDrillConfig([1, 2]);

  expect(getTrainerBestKey({ ...config, ...overrides })).not.toBe(getTrainerBestKey(config));
});
