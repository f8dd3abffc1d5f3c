import type { AreaAnswer } from '../board/areaTotals';
import type { PracticeMatch, ReadRecord } from './PracticeMatch';
import { getTakeReactionMs } from './reading';
import { findWinner } from './resolveRead';

/** A read whose card was on the board. `correct` is true if the player took it. */
export interface ContestedRead extends AreaAnswer {
  readonly kimarijiLength: number;
}

export interface ReviewedFoul {
  readonly readCardId: number;
  readonly touchedCardId: number;
  readonly cause: 'emptyRead' | 'wrongTerritory';
}

export interface MatchReview {
  readonly result: 'win' | 'loss';
  readonly cardDiff: number;
  readonly contestedReads: readonly ContestedRead[];
  /** The player's own fouls. */
  readonly fouls: readonly ReviewedFoul[];
}

function getContestedReads({ cardId, kimarijiLength, take }: ReadRecord): ContestedRead[] {
  if (!take) return [];
  const correct = take.player === 'own';
  return [
    {
      cardId,
      kimarijiLength,
      correct,
      reactionMs: correct ? getTakeReactionMs(take) : null,
      wrongSubmits: 0,
      area: take.card,
    },
  ];
}

function getOwnFouls({ cardId, take, fouls }: ReadRecord): ReviewedFoul[] {
  return fouls
    .filter(foul => foul.player === 'own')
    .map(foul => ({
      readCardId: cardId,
      touchedCardId: foul.card.cardId,
      cause: take ? 'wrongTerritory' : 'emptyRead',
    }));
}

/** `match` must be complete. */
export function createMatchReview({ board, records }: PracticeMatch): MatchReview {
  return {
    result: findWinner(board) === 'own' ? 'win' : 'loss',
    // Only the loser has cards left.
    cardDiff: board.length,
    contestedReads: records.flatMap(getContestedReads),
    fouls: records.flatMap(getOwnFouls),
  };
}
