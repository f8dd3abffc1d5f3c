import maxBy from 'lodash-es/maxBy';
import orderBy from 'lodash-es/orderBy';
import sortBy from 'lodash-es/sortBy';

import { type Card, SOUND_GROUPS, type SoundGroup } from '../cards/Card';
import { sortByCustomOrder } from '../cards/customOrder';
import { CARDS } from '../cards/deck';
import type { PracticeMode } from '../sessions/Session';
import { getSlowCardIds } from './getSlowCardIds';
import { getWeakCardIds } from './getWeakCardIds';
import {
  type CardTotals,
  getAccuracy,
  getAverageReactionMs,
  sumTotals,
  type Totals,
} from './totals';

const MAX_FAST_REACTION_MS = 5000;

export const CARD_STATUSES = ['fast', 'slow', 'weak', 'unseen'] as const;

export type CardStatus = (typeof CARD_STATUSES)[number];

/** One card's metrics in one practice mode. */
export interface CardStatistics {
  readonly card: Card;
  readonly totals: Totals;
  readonly status: CardStatus;
}

export type CardSort = 'custom' | 'accuracy' | 'time';

export function getLatestMode(cardTotals: readonly CardTotals[]): PracticeMode | undefined {
  return maxBy(cardTotals, totals => totals.lastAttemptAt)?.mode;
}

/** Returns the metrics of all 100 cards for `mode`, in the custom order. */
export function getCardStatistics(
  cardTotals: readonly CardTotals[],
  mode: PracticeMode,
): CardStatistics[] {
  const modeTotals = cardTotals.filter(totals => totals.mode === mode);
  const totalsByCardId = new Map(modeTotals.map(totals => [totals.cardId, totals]));
  const weakCardIds = getWeakCardIds(cardTotals);
  const slowCardIds = getSlowCardIds(modeTotals);

  function getStatus(cardId: number, totals: Totals): CardStatus {
    if (weakCardIds.includes(cardId)) return 'weak';
    if (totals.attemptCount === 0) return 'unseen';
    const averageMs = getAverageReactionMs(totals) ?? Infinity;
    return averageMs > MAX_FAST_REACTION_MS || slowCardIds.includes(cardId) ? 'slow' : 'fast';
  }

  return sortByCustomOrder(CARDS).map(card => {
    const totals = totalsByCardId.get(card.id) ?? sumTotals([]);
    return { card, totals, status: getStatus(card.id, totals) };
  });
}

/** Puts the worst metric first and cards without one last. Ties keep the custom order. */
export function sortCardStatistics(
  statistics: readonly CardStatistics[],
  sort: CardSort,
): readonly CardStatistics[] {
  switch (sort) {
    case 'custom':
      return statistics;
    case 'accuracy':
      return sortBy(statistics, ({ totals }) => getAccuracy(totals) ?? Infinity);
    case 'time':
      return orderBy(statistics, ({ totals }) => getAverageReactionMs(totals) ?? 0, 'desc');
  }
}

/** Returns the totals of each sound group, in the custom order. */
export function getGroupTotals(
  statistics: readonly CardStatistics[],
): { soundGroup: SoundGroup; totals: Totals }[] {
  return SOUND_GROUPS.map(soundGroup => {
    const groupStatistics = statistics.filter(({ card }) => card.soundGroup === soundGroup);
    return { soundGroup, totals: sumTotals(groupStatistics.map(({ totals }) => totals)) };
  });
}
