import type { Attempt } from '../sessions/Attempt';
import {
  calculateTotals,
  type CardTotals,
  type DailyTotals,
  sumTotals,
  type Totals,
} from './totals';

function addToTotals(totals: Totals | undefined, attempt: Attempt): Totals {
  const attemptTotals = calculateTotals([attempt]);
  return totals ? sumTotals([totals, attemptTotals]) : attemptTotals;
}

/** `totals` is `undefined` for the first attempt with this `mode` and `cardId`. */
export function addToCardTotals(totals: CardTotals | undefined, attempt: Attempt): CardTotals {
  const { mode, cardId, at } = attempt;
  // A restore adds attempts that are older than the stored ones.
  const lastAttemptAt = totals && totals.lastAttemptAt > at ? totals.lastAttemptAt : at;
  return { ...addToTotals(totals, attempt), mode, cardId, lastAttemptAt };
}

/** `totals` is `undefined` for the first attempt with this `mode` and `localDate`. */
export function addToDailyTotals(totals: DailyTotals | undefined, attempt: Attempt): DailyTotals {
  return { ...addToTotals(totals, attempt), mode: attempt.mode, localDate: attempt.localDate };
}
