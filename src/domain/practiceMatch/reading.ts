// The transitions within one read, from its first kana to its resolution.
import type { BoardCard } from '../board/board';
import type { Answer } from '../sessions/Attempt';
import { getOpponentTouches } from './opponent';
import {
  getCurrentKimarijiLength,
  getCurrentRead,
  type PracticeMatch,
  type ReadRecord,
} from './PracticeMatch';
import { resolveRead, type Touch } from './resolveRead';

/** Measured from the deciding kana. */
const MIN_EMPTY_READ_MS = 1200;
/** A touch that the player made before the opponent's can reach the app after it. */
const TOUCH_DELIVERY_MS = 100;
const RESOLUTION_DISPLAY_MS = 1100;
const EMPTY_READ_DISPLAY_MS = 400;

function getDecidingAtMs(match: PracticeMatch, shownAtMs: number): number {
  return shownAtMs + (getCurrentKimarijiLength(match) - 1) * match.kanaIntervalMs;
}

function getPlannedTouches(match: PracticeMatch): Touch[] {
  const { cardId, opponentPlan } = getCurrentRead(match);
  return getOpponentTouches(match.board, cardId, opponentPlan);
}

/** A take before the deciding kana has no reaction time. */
export function getTakeReactionMs(take: Touch): number | null {
  return take.offsetMs < 0 ? null : take.offsetMs;
}

/** A card lost only to a faster opponent, or an empty read left alone, is not an attempt. */
function getAnswers({ cardId, take, fouls }: ReadRecord, ownTouches: readonly Touch[]): Answer[] {
  const isCleanTake = take?.player === 'own' && !fouls.some(foul => foul.player === 'own');
  if (isCleanTake)
    return [{ cardId, correct: true, reactionMs: getTakeReactionMs(take), wrongSubmits: 0 }];
  const touchedWrongCard = ownTouches.some(touch => touch.card.cardId !== cardId);
  return touchedWrongCard ? [{ cardId, correct: false, reactionMs: null, wrongSubmits: 0 }] : [];
}

export function startRead(match: PracticeMatch, shownAtMs: number): PracticeMatch {
  const lastTouch = getPlannedTouches(match).at(-1);
  // An empty read is not shorter than a contested one, or waiting would tell the two apart.
  const emptyReadMs = Math.max(getCurrentRead(match).opponentPlan.reactionMs, MIN_EMPTY_READ_MS);
  const endOffsetMs = (lastTouch?.offsetMs ?? emptyReadMs) + TOUCH_DELIVERY_MS;
  return { ...match, shownAtMs, advanceAtMs: getDecidingAtMs(match, shownAtMs) + endOffsetMs };
}

/** Resolves the read with the opponent's touches up to `endOffsetMs`. */
export function endRead(match: PracticeMatch, atMs: number, endOffsetMs = Infinity): PracticeMatch {
  const { cardId } = getCurrentRead(match);
  const touches = [
    ...match.touches,
    ...getPlannedTouches(match).filter(touch => touch.offsetMs <= endOffsetMs),
  ];
  const record = {
    ...resolveRead(match.board, cardId, touches),
    cardId,
    kimarijiLength: getCurrentKimarijiLength(match),
  };
  return {
    ...match,
    phase: 'resolved',
    shownAtMs: null,
    advanceAtMs: atMs + (touches.length > 0 ? RESOLUTION_DISPLAY_MS : EMPTY_READ_DISPLAY_MS),
    lastReadEndAtMs: atMs,
    records: [...match.records, record],
    answers: [...match.answers, ...getAnswers(record, match.touches)],
  };
}

export function touchCard(match: PracticeMatch, card: BoardCard, atMs: number): PracticeMatch {
  if (match.shownAtMs === null || atMs < match.shownAtMs) return match;
  const offsetMs = Math.floor(atMs - getDecidingAtMs(match, match.shownAtMs));
  const touchedMatch: PracticeMatch = {
    ...match,
    touches: [...match.touches, { player: 'own', card, offsetMs }],
  };
  return card.cardId === getCurrentRead(match).cardId
    ? endRead(touchedMatch, atMs, offsetMs)
    : touchedMatch;
}
