import range from 'lodash-es/range';

import { buildCardTotals, buildMatch, buildSchedule } from '../../../test/builders';
import type { Match } from '../matches/Match';
import type { CardTotals } from '../statistics/totals';
import { loadDailyReview } from './dailyReview';
import type { ReviewSchedule } from './studyRecords';

interface History {
  schedules?: ReviewSchedule[];
  cardTotals?: CardTotals[];
  matches?: Match[];
}

async function loadItems(
  { schedules = [], cardTotals = [], matches = [] }: History,
  today = '2027-01-09',
) {
  const source = {
    listReviewSchedules: () => Promise.resolve(schedules),
    listCardTotals: () => Promise.resolve(cardTotals),
    listMatches: () => Promise.resolve(matches),
  };
  return (await loadDailyReview(source, today)).items;
}

it('gives the reason for each card, most urgent first', async () => {
  const items = await loadItems({
    matches: [buildMatch({ lostIds: [17] })],
    schedules: [buildSchedule({ cardId: 1 }), buildSchedule({ cardId: 17 })],
    cardTotals: [
      buildCardTotals({ cardId: 87, attemptCount: 5 }),
      buildCardTotals({ cardId: 18, reactionSumMs: 3000 }),
    ],
  });

  expect(items).toEqual([
    { cardId: 17, reason: 'lost' },
    { cardId: 1, reason: 'due' },
    { cardId: 87, reason: 'weak' },
    { cardId: 18, reason: 'slow' },
  ]);
});

it('has at most 20 cards', async () => {
  expect(
    await loadItems({ schedules: range(1, 31).map(cardId => buildSchedule({ cardId })) }),
  ).toHaveLength(20);
});

it('leaves out a weak card that was answered correctly today', async () => {
  const items = await loadItems({
    schedules: [buildSchedule({ lastCorrectDate: '2027-01-09' })],
    cardTotals: [buildCardTotals({ attemptCount: 5 })],
  });

  expect(items).toEqual([]);
});

it('leaves out a lost card that has been answered correctly since', async () => {
  const items = await loadItems(
    {
      matches: [buildMatch({ lostIds: [1] })],
      schedules: [
        buildSchedule({
          lastCorrectDate: '2027-01-11',
          dueDate: '2027-01-20',
          updatedAt: '2027-01-11T10:00:00.000Z',
        }),
      ],
    },
    '2027-01-12',
  );

  expect(items).toEqual([]);
});

it('leaves out a card lost more than 14 days ago', async () => {
  expect(await loadItems({ matches: [buildMatch({ lostIds: [1] })] }, '2027-01-24')).toEqual([]);
});
