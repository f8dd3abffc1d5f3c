import orderBy from 'lodash-es/orderBy';
import uniq from 'lodash-es/uniq';

import { sortItemsByCustomOrder } from '../cards/customOrder';
import { getSignedCardDiff, type Match } from './Match';

const MOST_LOST_CARD_COUNT = 10;

/** Names a set of matches: all, those against one opponent, or those in which one card was lost. */
export interface MatchGroup {
  readonly kind: 'overall' | 'opponent' | 'lostCard';
  /** The opponent or the card id. Empty for `overall`. */
  readonly subject: string;
}

export interface MatchTotals extends MatchGroup {
  readonly matchCount: number;
  readonly winCount: number;
  /** The sum of the signed card differences. */
  readonly cardDiffSum: number;
  readonly foulCount: number;
}

/** Makes spellings that differ only in width, case or spaces equal. */
export function normalizeOpponent(opponent: string): string {
  return opponent.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

export function getMatchGroups({ opponent, lostIds }: Match): MatchGroup[] {
  const cardGroups = uniq(lostIds).map((cardId): MatchGroup => ({
    kind: 'lostCard',
    subject: String(cardId),
  }));
  const opponentGroups: MatchGroup[] =
    opponent === '' ? [] : [{ kind: 'opponent', subject: opponent }];
  return [{ kind: 'overall', subject: '' }, ...opponentGroups, ...cardGroups];
}

/** Adds `match` to the totals of `group`, or with a `sign` of -1 takes it out. */
export function addToMatchTotals(
  totals: MatchTotals | undefined,
  group: MatchGroup,
  match: Match,
  sign: 1 | -1,
): MatchTotals {
  const {
    subject = group.subject,
    matchCount = 0,
    winCount = 0,
    cardDiffSum = 0,
    foulCount = 0,
  } = totals ?? {};
  return {
    kind: group.kind,
    // An opponent is shown in the spelling that was saved last.
    subject: sign === 1 ? group.subject : subject,
    matchCount: matchCount + sign,
    winCount: winCount + (match.result === 'win' ? sign : 0),
    cardDiffSum: cardDiffSum + sign * getSignedCardDiff(match),
    foulCount: foulCount + sign * match.fouls,
  };
}

export function getWinLossRecord({ matchCount, winCount }: MatchTotals): {
  winCount: number;
  lossCount: number;
} {
  return { winCount, lossCount: matchCount - winCount };
}

/** Returns up to ten cards, most often lost first. Ties keep the custom order. */
export function getMostLostCards(
  lostCardTotals: readonly MatchTotals[],
): { cardId: number; matchCount: number }[] {
  const lostCards = sortItemsByCustomOrder(
    lostCardTotals.map(({ subject, matchCount }) => ({ cardId: Number(subject), matchCount })),
  );
  return orderBy(lostCards, 'matchCount', 'desc').slice(0, MOST_LOST_CARD_COUNT);
}
