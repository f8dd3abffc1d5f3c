import range from 'lodash-es/range';

import { buildAnswer } from '../../../test/builders';
import {
  getAnswersToDrill,
  getLeadMs,
  getNextMilestoneMs,
  getOrientationAverageMs,
} from './flowResult';
import type { FlowAnswer } from './flowRun';

function buildFlowAnswer(overrides: Partial<FlowAnswer>): FlowAnswer {
  return { ...buildAnswer(), isInverted: false, splitMs: 0, ...overrides };
}

it.each([
  [400_000, 300_000],
  [72_480, 60_000],
  [60_000, 45_000],
  [35_000, null],
])('follows a best of %i ms with the milestone %p', (bestMs, expectedMs) => {
  expect(getNextMilestoneMs(bestMs)).toBe(expectedMs);
});

it('compares the run with the best at the same card', () => {
  expect(getLeadMs([buildFlowAnswer({ splitMs: 400 })], [500, 900])).toBe(100);
});

it('has no lead before the first card is passed', () => {
  expect(getLeadMs([], [500, 900])).toBeNull();
});

it('averages inverted cards apart from upright ones', () => {
  const answers = [
    buildFlowAnswer({ reactionMs: 400 }),
    buildFlowAnswer({ reactionMs: 700, isInverted: true }),
  ];

  expect(getOrientationAverageMs(answers, true)).toBe(700);
});

it('drills the missed cards and the ten slowest others', () => {
  const answers = range(1, 14).map(cardId =>
    buildFlowAnswer({ cardId, reactionMs: cardId * 100, correct: cardId !== 1 }),
  );

  expect(getAnswersToDrill(answers).map(answer => answer.cardId)).toEqual([
    1, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4,
  ]);
});
