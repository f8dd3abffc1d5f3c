import { type RandomSource, shuffleItems } from '../random/random';
import { type BoardCards, getTerritoryCards } from './board';
import type { BoardRun } from './boardRun';
import type { BlindConfig, BoardConfig, SimulatorConfig } from './boardSetup';
import { createReadingOrder, dealBoard, type HomeSlots } from './dealBoard';

function chooseHiddenCardIds(
  board: BoardCards,
  { hiddenSet }: BlindConfig,
  random: RandomSource,
): number[] {
  const isTerritory = hiddenSet === 'own' || hiddenSet === 'opponent';
  const candidates = isTerritory ? getTerritoryCards(board, hiddenSet) : board;
  const cardIds = shuffleItems(candidates, random).map(card => card.cardId);
  return hiddenSet === 'quarter' ? cardIds.slice(0, Math.ceil(cardIds.length / 4)) : cardIds;
}

function chooseSimulatorReads(
  board: BoardCards,
  { readCount }: SimulatorConfig,
  random: RandomSource,
): number[] {
  const readingOrder = createReadingOrder(board, random);
  return readCount === 'untilClear' ? readingOrder : readingOrder.slice(0, readCount);
}

/** Deals a board at the session time `atMs`. */
export function createBoardRun(
  config: BoardConfig,
  slots: HomeSlots,
  random: RandomSource,
  atMs: number,
): BoardRun {
  const deal = dealBoard(config.cardsPerSide, slots, random);
  const isBlind = config.mode === 'blind';
  return {
    ...deal,
    mode: config.mode,
    phase: 'preparing',
    readingOrder: isBlind
      ? chooseHiddenCardIds(deal.board, config, random)
      : chooseSimulatorReads(deal.board, config, random),
    readIndex: 0,
    shownAtMs: null,
    advanceAtMs: isBlind ? atMs + config.memoriseMs : null,
    lastAnswerAtMs: 0,
    answers: [],
  };
}
