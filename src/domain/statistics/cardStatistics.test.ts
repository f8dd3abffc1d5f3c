import { buildCardTotals } from '../../../test/builders';
import { getCardStatistics, getGroupTotals, sortCardStatistics } from './cardStatistics';

// Cards 87, 18, 57 and 22 have one syllable; card 31 has six.
const statistics = getCardStatistics(
  [
    buildCardTotals({ cardId: 87, reactionSumMs: 900 }),
    buildCardTotals({ cardId: 18, reactionSumMs: 1000, attemptCount: 5 }),
    buildCardTotals({ cardId: 57, reactionSumMs: 1300 }),
    buildCardTotals({ cardId: 31, reactionSumMs: 3000 }),
    buildCardTotals({ cardId: 22, mode: 'blind' }),
  ],
  'trainerTorifuda',
);

it.each([
  ['near the median', 87, 'fast'],
  ['below 70% accuracy', 18, 'weak'],
  ['25% above the median', 57, 'slow'],
  ['slower only than shorter kimariji', 31, 'fast'],
  ['attempted only in another mode', 22, 'unseen'],
])('marks a card %s (%i) as %s', (_, cardId, expectedStatus) => {
  expect(statistics.find(({ card }) => card.id === cardId)?.status).toBe(expectedStatus);
});

it.each([
  ['accuracy', [18, 87, 57, 31, 22]],
  ['time', [31, 57, 18, 87, 22]],
] as const)(
  'sorts by %s from worst to best, then the cards without a figure',
  (sort, expectedIds) => {
    expect(
      sortCardStatistics(statistics, sort)
        .slice(0, 5)
        .map(({ card }) => card.id),
    ).toEqual(expectedIds);
  },
);

it('sums the cards of a sound group', () => {
  expect(getGroupTotals(statistics)[0]).toMatchObject({
    soundGroup: 'musumefusahose',
    totals: { attemptCount: 7, correctCount: 3 },
  });
});
