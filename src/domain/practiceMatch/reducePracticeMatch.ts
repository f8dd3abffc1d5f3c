import { getTerritory } from '../board/areas';
import { type BoardPosition, findBoardCard, moveCard } from '../board/board';
import type { PracticeMatch } from './PracticeMatch';
import { endRead, startRead, touchCard } from './reading';
import { applyResolution, sendSelectedCard, startArranging, startSilence } from './sending';

export type PracticeMatchEvent =
  | { type: 'advanced'; atMs: number }
  | { type: 'readRequested'; atMs: number }
  | { type: 'readingShown'; atMs: number }
  | { type: 'cardTouched'; cardId: number; atMs: number }
  | { type: 'cardMoved'; cardId: number; position: BoardPosition }
  | { type: 'sendConfirmed'; atMs: number };

export function canArrangeOwnCards({ phase }: PracticeMatch): boolean {
  return phase === 'memorising' || phase === 'arranging' || phase === 'silence';
}

export function reducePracticeMatch(
  match: PracticeMatch,
  event: PracticeMatchEvent,
): PracticeMatch {
  switch (event.type) {
    case 'advanced':
      return advanceMatch(match, event.atMs);
    case 'readRequested':
      return canArrangeOwnCards(match) ? startSilence(match, event.atMs) : match;
    case 'readingShown':
      return startRead(match, event.atMs);
    case 'cardTouched':
      return handleTouch(match, event.cardId, event.atMs);
    case 'cardMoved':
      return arrangeCard(match, event.cardId, event.position);
    case 'sendConfirmed':
      return sendSelectedCard(match, event.atMs);
  }
}

function advanceMatch(match: PracticeMatch, atMs: number): PracticeMatch {
  // A timeout can fire just after the input that replaced its deadline.
  if (match.advanceAtMs === null || atMs < match.advanceAtMs) return match;
  if (match.phase === 'silence')
    return { ...match, phase: 'reading', advanceAtMs: null, sentCardIds: [] };
  if (match.phase === 'reading') return endRead(match, atMs);
  return match.phase === 'resolved' ? applyResolution(match, atMs) : startSilence(match, atMs);
}

function handleTouch(match: PracticeMatch, cardId: number, atMs: number): PracticeMatch {
  const card = findBoardCard(match.board, cardId);
  if (!card) return match;
  if (match.phase !== 'sending') return touchCard(match, card, atMs);
  return getTerritory(card.zone) === 'own' ? { ...match, selectedCardId: cardId } : match;
}

function arrangeCard(match: PracticeMatch, cardId: number, position: BoardPosition): PracticeMatch {
  if (!canArrangeOwnCards(match) || getTerritory(position.zone) !== 'own') return match;
  const arrangedMatch = { ...match, board: moveCard(match.board, cardId, position) };
  return match.phase === 'silence' ? startArranging(arrangedMatch) : arrangedMatch;
}
