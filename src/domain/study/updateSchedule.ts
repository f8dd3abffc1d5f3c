import { fsrs, type Grade, Rating } from 'ts-fsrs';

import { getCard } from '../cards/deck';
import type { Attempt } from '../sessions/Attempt';
import { addLocalDays, getDayDifference } from '../time/localDate';
import type { ReviewSchedule } from './studyRecords';

const TYPING_MS_PER_KANA = 400;
const MAX_EASY_RECALL_MS = 1200;
const MAX_GOOD_RECALL_MS = 4000;
const MAX_INTERVAL_DAYS = 365;

const scheduler = fsrs({ enable_short_term: false, maximum_interval: MAX_INTERVAL_DAYS });

function rateAttempt({ cardId, correct, reactionMs, wrongSubmits }: Attempt): Grade {
  if (!correct || reactionMs === null) return Rating.Again;
  const recallMs = reactionMs - getCard(cardId).kimarijiLength * TYPING_MS_PER_KANA;
  if (wrongSubmits > 0 || recallMs > MAX_GOOD_RECALL_MS) return Rating.Hard;
  return recallMs > MAX_EASY_RECALL_MS ? Rating.Good : Rating.Easy;
}

function applyRating(
  schedule: ReviewSchedule | undefined,
  attempt: Attempt,
): Omit<ReviewSchedule, 'updatedAt'> {
  const { cardId, localDate } = attempt;
  const elapsedDays = schedule ? getDayDifference(localDate, schedule.lastReviewDate) : 0;
  const { stability, difficulty } = scheduler.next_state(
    schedule ?? null,
    elapsedDays,
    rateAttempt(attempt),
  );
  const dueDate = addLocalDays(localDate, scheduler.next_interval(stability, elapsedDays));
  return {
    cardId,
    stability,
    difficulty,
    dueDate,
    lastReviewDate: localDate,
    lastCorrectDate: schedule?.lastCorrectDate ?? null,
  };
}

export function affectsSchedule(attempt: Attempt): boolean {
  return attempt.mode === 'trainerTorifuda';
}

/** Rates only the first answer of a day. Any miss makes the card due the next day at the latest. */
export function updateSchedule(
  schedule: ReviewSchedule | undefined,
  attempt: Attempt,
): ReviewSchedule {
  const { correct, localDate, at } = attempt;
  const isAlreadyRated = schedule !== undefined && schedule.lastReviewDate >= localDate;
  const ratedSchedule = {
    ...(isAlreadyRated ? schedule : applyRating(schedule, attempt)),
    updatedAt: at,
  };
  return correct
    ? { ...ratedSchedule, lastCorrectDate: localDate }
    : { ...ratedSchedule, dueDate: addLocalDays(localDate, 1) };
}
