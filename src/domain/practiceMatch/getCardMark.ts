import type { CardMark } from '../board/cardAppearance';
import { getCurrentRead, type PracticeMatch } from './PracticeMatch';

export function getCardMark(match: PracticeMatch, cardId: number): CardMark | undefined {
  if (match.phase === 'memorising' && match.overflowCardIds.includes(cardId)) return 'overflow';
  if (match.phase === 'resolved' && cardId === getCurrentRead(match).cardId) return 'raised';
  if (cardId === match.selectedCardId) return 'raised';
  if (match.touches.some(touch => touch.card.cardId === cardId)) return 'wrong';
  return match.sentCardIds.includes(cardId) ? 'received' : undefined;
}
