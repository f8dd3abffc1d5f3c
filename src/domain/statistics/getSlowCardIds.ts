import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';

import { getCard } from '../cards/deck';
import { getMedian } from './getMedian';
import { type CardTotals, getAverageReactionMs } from './totals';

/** Half of all cards are above any median, so a slow card must be well above it. */
const MIN_SLOW_RATIO = 1.25;

/**
 * Returns the cards whose average is at least 25% above the median of the averages for their
 * kimariji length, slowest first. `modeTotals` must all be of one practice mode.
 */
export function getSlowCardIds(modeTotals: readonly CardTotals[]): number[] {
  const averages = modeTotals.flatMap(totals => {
    const averageMs = getAverageReactionMs(totals);
    return averageMs === null ? [] : { cardId: totals.cardId, averageMs };
  });
  const averagesByLength = groupBy(averages, ({ cardId }) => getCard(cardId).kimarijiLength);
  const ratios = Object.values(averagesByLength).flatMap(lengthAverages => {
    const medianMs = getMedian(lengthAverages.map(({ averageMs }) => averageMs));
    return lengthAverages.map(({ cardId, averageMs }) => ({ cardId, ratio: averageMs / medianMs }));
  });
  return orderBy(ratios, 'ratio', 'desc')
    .filter(({ ratio }) => ratio >= MIN_SLOW_RATIO)
    .map(({ cardId }) => cardId);
}
