import range from 'lodash-es/range';

import { createSeededRandom } from '../../../dev/createSeededRandom';
import { createFlowRun, type FlowEvent, reduceFlowRun } from './flowRun';

function createRun(cardIds: number[], invertsCards = false) {
  return createFlowRun(
    { cardIds, invertsCards, mode: 'say', filterDesc: '{}' },
    createSeededRandom(1),
  );
}

/** Applies `events` to a run of two cards whose first card appeared at 3000 ms. */
function applyEvents(...events: FlowEvent[]) {
  const startEvents: FlowEvent[] = [{ type: 'advanced' }, { type: 'cardShown', atMs: 3000 }];
  return [...startEvents, ...events].reduce(reduceFlowRun, createRun([1, 2]));
}

it('measures each card from its own display and each split from the first', () => {
  const run = applyEvents(
    { type: 'cardAnswered', correct: true, atMs: 3400 },
    { type: 'cardShown', atMs: 3410 },
    { type: 'cardAnswered', correct: false, atMs: 4000 },
  );

  expect(run.answers).toMatchObject([
    { correct: true, reactionMs: 400, splitMs: 400 },
    { correct: false, reactionMs: 590, splitMs: 1000 },
  ]);
});

it('discards a touch during the countdown', () => {
  const run = createRun([1, 2]);

  expect(reduceFlowRun(run, { type: 'cardAnswered', correct: true, atMs: 2000 })).toBe(run);
});

it('discards a touch stamped before the card appeared', () => {
  expect(applyEvents({ type: 'cardAnswered', correct: true, atMs: 2999 }).answers).toEqual([]);
});

it('discards a touch after the last card', () => {
  const run = applyEvents(
    { type: 'cardAnswered', correct: true, atMs: 3400 },
    { type: 'cardShown', atMs: 3410 },
    { type: 'cardAnswered', correct: true, atMs: 4000 },
  );

  expect(reduceFlowRun(run, { type: 'cardAnswered', correct: true, atMs: 4100 })).toBe(run);
});

it.each([
  [false, [false]],
  [true, [false, true]],
])('with invertsCards %p deals the orientations %j', (invertsCards, expectedValues) => {
  const { cards } = createRun(range(1, 101), invertsCards);

  expect(new Set(cards.map(card => card.isInverted))).toEqual(new Set(expectedValues));
});
