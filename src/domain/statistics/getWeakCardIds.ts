import groupBy from 'lodash-es/groupBy';

import type { PracticeMode } from '../sessions/Session';
import { type CardTotals, sumTotals, type Totals } from './totals';

const MAX_WEAK_ACCURACY = 0.7;
const MIN_WEAK_ATTEMPT_COUNT = 5;

/** The modes that test recognition of a card. A Blind miss, for one, is about a position. */
const RECOGNITION_MODES: readonly PracticeMode[] = [
  'trainerUpperVerse',
  'trainerTorifuda',
  'flow',
  'simulator',
];

/** True for an accuracy below 70% over at least 5 attempts. */
export function isWeak({ attemptCount, correctCount }: Totals): boolean {
  return attemptCount >= MIN_WEAK_ATTEMPT_COUNT && correctCount / attemptCount < MAX_WEAK_ACCURACY;
}

export function getWeakCardIds(cardTotals: readonly CardTotals[]): number[] {
  const recognitionTotals = cardTotals.filter(totals => RECOGNITION_MODES.includes(totals.mode));
  return Object.entries(groupBy(recognitionTotals, totals => totals.cardId))
    .filter(([, modeTotals]) => isWeak(sumTotals(modeTotals)))
    .map(([cardId]) => Number(cardId));
}
