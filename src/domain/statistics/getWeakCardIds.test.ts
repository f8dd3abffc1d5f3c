import { buildCardTotals } from '../../../test/builders';
import { getWeakCardIds } from './getWeakCardIds';

it.each([
  [3, 5, [1]],
  [0, 4, []],
  [7, 10, []],
])(
  'returns for %i correct of %i attempts the ids %j',
  (correctCount, attemptCount, expectedIds) => {
    expect(getWeakCardIds([buildCardTotals({ attemptCount, correctCount })])).toEqual(expectedIds);
  },
);

it('adds up the attempts of the recognition modes', () => {
  const cardTotals = [
    buildCardTotals({ mode: 'flow', attemptCount: 3, correctCount: 1 }),
    buildCardTotals({ mode: 'simulator', attemptCount: 2, correctCount: 1 }),
  ];

  expect(getWeakCardIds(cardTotals)).toEqual([1]);
});

it('ignores Blind attempts', () => {
  expect(getWeakCardIds([buildCardTotals({ mode: 'blind', attemptCount: 9 })])).toEqual([]);
});
