import keyBy from 'lodash-es/keyBy';
import min from 'lodash-es/min';
import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';

import type { Match } from '../matches/Match';
import { getSlowCardIds } from '../statistics/getSlowCardIds';
import { getWeakCardIds } from '../statistics/getWeakCardIds';
import type { CardTotals } from '../statistics/totals';
import { addLocalDays, getDayDifference, getLocalDate, type LocalDate } from '../time/localDate';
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

/** True if the card has been answered after the instant `at`, and correctly since that day. */
function isReviewedSince(schedule: ReviewSchedule | undefined, at: string): boolean {
  if (!schedule?.lastCorrectDate) return false;
  return schedule.updatedAt > at && schedule.lastCorrectDate >= getLocalDate(new Date(at));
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
  const schedulesByCardId = keyBy(schedules, 'cardId');
  const recentMatches = matches.filter(
    match => getDayDifference(today, match.date) <= RECENT_MATCH_DAY_COUNT,
  );
  const lostCardIds = recentMatches.flatMap(match =>
    match.lostIds.filter(cardId => !isReviewedSince(schedulesByCardId[cardId], match.createdAt)),
  );
  const dueSchedules = sortBy(
    schedules.filter(schedule => schedule.dueDate <= today),
    'dueDate',
  );
  const candidates = [
    ...createItems('lost', lostCardIds),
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

  const [postponedItems, items] = partition(
    uniqBy(candidates, 'cardId'),
    ({ cardId }) => schedulesByCardId[cardId]?.lastCorrectDate === today,
  );
  const earliestDueDate = min(schedules.map(schedule => schedule.dueDate)) ?? null;
  return {
    items: items.slice(0, MAX_REVIEW_CARD_COUNT),
    nextDueDate: postponedItems.length > 0 ? addLocalDays(today, 1) : earliestDueDate,
  };
}
