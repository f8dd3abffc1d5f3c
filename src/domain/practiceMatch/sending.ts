// The transitions between two reads: removing the card taken, sending cards and ending the match.
import type { Territory } from '../board/areas';
import { getTerritoryCards, removeCard } from '../board/board';
import { addCards } from '../board/dealBoard';
import { getItemAt } from '../collections/getItemAt';
import { chooseItem } from '../random/random';
import { getCurrentRead, type PracticeMatch } from './PracticeMatch';
import { findWinner } from './resolveRead';

export const SILENCE_MS = 1000;

export function startSilence(match: PracticeMatch, atMs: number): PracticeMatch {
  return {
    ...match,
    phase: 'silence',
    readIndex: match.records.length,
    advanceAtMs: atMs + SILENCE_MS,
  };
}

/** Waits for the player to ask for the next read. */
export function startArranging(match: PracticeMatch): PracticeMatch {
  return { ...match, phase: 'arranging', advanceAtMs: null };
}

function transferCard(match: PracticeMatch, cardId: number, receiver: Territory): PracticeMatch {
  const { randomValue } = getCurrentRead(match).opponentPlan;
  const { board } = addCards(
    removeCard(match.board, cardId),
    [cardId],
    receiver,
    match.homeSlots,
    () => randomValue,
  );
  return { ...match, board, sentCardIds: [...match.sentCardIds, cardId] };
}

function continueMatch(match: PracticeMatch, atMs: number): PracticeMatch {
  if (match.pendingSendCount > 0) return { ...match, phase: 'sending', advanceAtMs: null };
  if (findWinner(match.board)) return { ...match, phase: 'complete', advanceAtMs: null };
  return getReceivedCardIds(match).length > 0 ? startArranging(match) : startSilence(match, atMs);
}

export function getReceivedCardIds({ board, sentCardIds }: PracticeMatch): number[] {
  return getTerritoryCards(board, 'own')
    .map(card => card.cardId)
    .filter(cardId => sentCardIds.includes(cardId));
}

export function applyResolution(match: PracticeMatch, atMs: number): PracticeMatch {
  const { cardId, sendCount } = getItemAt(match.records, match.readIndex);
  const { randomValue } = getCurrentRead(match).opponentPlan;
  let nextMatch: PracticeMatch = {
    ...match,
    board: removeCard(match.board, cardId),
    touches: [],
    pendingSendCount: Math.max(sendCount, 0),
  };
  for (let receivedCount = 0; receivedCount < -sendCount; receivedCount++) {
    const sentCard = chooseItem(getTerritoryCards(nextMatch.board, 'opponent'), randomValue);
    nextMatch = transferCard(nextMatch, sentCard.cardId, 'own');
  }
  return continueMatch(nextMatch, atMs);
}

export function sendSelectedCard(match: PracticeMatch, atMs: number): PracticeMatch {
  if (match.selectedCardId === null) return match;
  const nextMatch = transferCard(match, match.selectedCardId, 'opponent');
  return continueMatch(
    { ...nextMatch, selectedCardId: null, pendingSendCount: match.pendingSendCount - 1 },
    atMs,
  );
}
