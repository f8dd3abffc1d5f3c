import type { Totals } from '../../domain/statistics/totals';
import { MISSING_VALUE } from './Quantity';

/** Rounds down, so that a weak card never shows 70% and a card with a miss never 100%. */
export function formatAccuracy({ attemptCount, correctCount }: Totals): string {
  return attemptCount === 0 ? MISSING_VALUE : `${Math.floor((100 * correctCount) / attemptCount)}%`;
}
