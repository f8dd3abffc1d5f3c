import type { BoardRun } from './boardRun';

/** `raised` is the card that was read or is about to be sent; `wrong` is one touched in error. */
export type CardMark = 'raised' | 'wrong' | 'overflow' | 'received';

export interface CardAppearance {
  readonly isFaceDown?: boolean;
  readonly mark?: CardMark;
}

export function getCardAppearance(run: BoardRun, cardId: number): CardAppearance {
  if (run.phase === 'preparing')
    return run.overflowCardIds.includes(cardId) ? { mark: 'overflow' } : {};

  const answer = run.answers[run.readIndex];
  if (cardId === answer?.cardId) return { mark: 'raised' };
  if (cardId === answer?.touchedCardId) return { mark: 'wrong' };
  // A card that has been read turns down again, so that the last reads are as hard as the first.
  return run.mode === 'blind' && run.readingOrder.includes(cardId) ? { isFaceDown: true } : {};
}
