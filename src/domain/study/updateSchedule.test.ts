import { buildAttempt } from '../../../test/builders';
import type { Attempt } from '../sessions/Attempt';
import type { ReviewSchedule } from './studyRecords';
import { updateSchedule } from './updateSchedule';

const MISS = { correct: false, reactionMs: null };

/** Attempts are made on 2027-01-09 unless they say otherwise. */
function applyAttempts(...attempts: Partial<Attempt>[]) {
  return attempts.map(buildAttempt).reduce<ReviewSchedule | undefined>(updateSchedule, undefined);
}

it.each([
  ['fast', { reactionMs: 900 }, '2027-01-17'],
  ['steady', { reactionMs: 3000 }, '2027-01-11'],
  ['slow', { reactionMs: 9000 }, '2027-01-10'],
  ['missed', MISS, '2027-01-10'],
])('schedules a %s first answer', (_, attempt, expectedDueDate) => {
  expect(applyAttempts(attempt)?.dueDate).toBe(expectedDueDate);
});

it('does not rate a second answer on the same day', () => {
  expect(applyAttempts(MISS, { reactionMs: 900 })?.stability).toBe(applyAttempts(MISS)?.stability);
});

it('makes a card due the next day when it is missed after a fast answer', () => {
  expect(applyAttempts({ reactionMs: 900 }, MISS)?.dueDate).toBe('2027-01-10');
});

it('accepts an answer dated before the last rating', () => {
  expect(applyAttempts({}, { localDate: '2027-01-08' })?.lastReviewDate).toBe('2027-01-09');
});
