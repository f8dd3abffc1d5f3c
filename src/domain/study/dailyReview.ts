import min from 'lodash-es/min';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';

import type { Match } from '../matches/Match';
import { getSlowCardIds } from '../statistics/getSlowCardIds';
import { getWeakCardIds } from '../statistics/getWeakCardIds';
import type { CardTotals } from '../statistics/totals';
import { getDayDifference, getLocalDate, type LocalDate } from '../time/localDate';
import type { ReviewSchedule } from './studyRecords';

const MAX_REVIEW_CARD_COUNT = 20;
const RECENT_MATCH_DAY_COUNT = 14;
const RECENT_MATCH_COUNT = 20;

type ReviewReason = 'lost' | 'due' | 'weak' | 'slow';

interface ReviewItem {
  readonly cardId: number;
  readonly reason: ReviewReason;
}

export interface DailyReview {
  /** Most urgent first. */
  readonly items: readonly ReviewItem[];
  /** `null` until a torifuda has been answered. */
  readonly nextDueDate: LocalDate | null;
}

/** The reads that a review needs. None of them grows with the player's history. */
interface ReviewSource {
  listReviewSchedules: () => Promise<ReviewSchedule[]>;
  listCardTotals: () => Promise<CardTotals[]>;
  listMatches: (offset: number, limit: number) => Promise<Match[]>;
}

function createItems(reason: ReviewReason, cardIds: readonly number[]): ReviewItem[] {
  return cardIds.map(cardId => ({ cardId, reason }));
}

export async function loadDailyReview(
  source: ReviewSource,
  today: LocalDate,
): Promise<DailyReview> {
  const [schedules, cardTotals, matches] = await Promise.all([
    source.listReviewSchedules(),
    source.listCardTotals(),
    source.listMatches(0, RECENT_MATCH_COUNT),
  ]);
  const lastCorrectDates = new Map(
    schedules.map(({ cardId, lastCorrectDate }) => [cardId, lastCorrectDate]),
  );

  // A lost card stays until it is answered correctly on a day after the match was recorded.
  function getUnreviewedLostIds({ lostIds, updatedAt }: Match): number[] {
    const recordedDate = getLocalDate(new Date(updatedAt));
    return lostIds.filter(cardId => (lastCorrectDates.get(cardId) ?? recordedDate) <= recordedDate);
  }

  const recentMatches = matches.filter(
    match => getDayDifference(today, match.date) <= RECENT_MATCH_DAY_COUNT,
  );
  const dueSchedules = sortBy(
    schedules.filter(schedule => schedule.dueDate <= today),
    'dueDate',
  );
  const candidates = [
    ...createItems('lost', recentMatches.flatMap(getUnreviewedLostIds)),
    ...createItems(
      'due',
      dueSchedules.map(schedule => schedule.cardId),
    ),
    ...createItems('weak', getWeakCardIds(cardTotals)),
    ...createItems(
      'slow',
      getSlowCardIds(cardTotals.filter(totals => totals.mode === 'trainerTorifuda')),
    ),
  ];

  return {
    items: uniqBy(candidates, 'cardId')
      .filter(({ cardId }) => lastCorrectDates.get(cardId) !== today)
      .slice(0, MAX_REVIEW_CARD_COUNT),
    nextDueDate: min(schedules.map(schedule => schedule.dueDate)) ?? null,
  };
}
