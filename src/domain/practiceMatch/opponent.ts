import compact from 'lodash-es/compact';

import { getTerritory } from '../board/areas';
import { type BoardCards, findBoardCard } from '../board/board';
import { getItemAt } from '../collections/getItemAt';
import { chooseItem, type RandomSource } from '../random/random';
import type { Touch } from './resolveRead';

export const OPPONENT_LEVELS = [1, 2, 3, 4, 5];

const MEDIAN_REACTIONS_MS = [3000, 1800, 1100, 700, 400];
const MAX_REACTION_FACTOR = 1.7;
const FOUL_PROBABILITY = 0.03;

/** The random values of one read, drawn at the deal so that the match reducer stays pure. */
export interface OpponentPlan {
  readonly reactionMs: number;
  readonly commitsFoul: boolean;
  /** In [0, 1). Selects the card that the opponent touches in a foul, or sends. */
  readonly randomValue: number;
}

export function getMedianReactionMs(opponentLevel: number): number {
  return getItemAt(MEDIAN_REACTIONS_MS, opponentLevel - 1);
}

export function createOpponentPlan(opponentLevel: number, random: RandomSource): OpponentPlan {
  // The exponent is symmetric around 0, which keeps the median at the level's value.
  const factor = MAX_REACTION_FACTOR ** (random() - random());
  return {
    reactionMs: Math.round(getMedianReactionMs(opponentLevel) * factor),
    commitsFoul: random() < FOUL_PROBABILITY,
    randomValue: random(),
  };
}

/** Returns, in time order, what the opponent touches unless the player takes the card first. */
export function getOpponentTouches(
  board: BoardCards,
  readCardId: number,
  plan: OpponentPlan,
): Touch[] {
  const readCard = findBoardCard(board, readCardId);
  const wrongCards = board.filter(
    card => !readCard || getTerritory(card.zone) !== getTerritory(readCard.zone),
  );
  const foulCard = plan.commitsFoul ? chooseItem(wrongCards, plan.randomValue) : undefined;
  // After a foul, reaching the card read takes a second reaction.
  return compact([foulCard, readCard]).map((card, index) => ({
    player: 'opponent',
    card,
    offsetMs: plan.reactionMs * (index + 1),
  }));
}
