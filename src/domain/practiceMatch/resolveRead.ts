import clamp from 'lodash-es/clamp';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';

import { getTerritory, TERRITORIES, type Territory } from '../board/areas';
import {
  type BoardCard,
  type BoardCards,
  findBoardCard,
  getTerritoryCards,
  removeCard,
} from '../board/board';

export interface Touch {
  /** A player is named by the territory that they own. */
  readonly player: Territory;
  readonly card: BoardCard;
  /** Whole milliseconds from the deciding kana. Negative before it. */
  readonly offsetMs: number;
}

export interface ReadResolution {
  /** The first touch on the card read, or `null` for an empty read. */
  readonly take: Touch | null;
  /** Each player's first touch in each territory that does not hold the card read. */
  readonly fouls: readonly Touch[];
  /** The number of cards that the own player sends. Negative if the opponent sends. */
  readonly sendCount: number;
}

function countEarnedSends(player: Territory, take: Touch | null, fouls: readonly Touch[]): number {
  const tookFromOtherTerritory = take?.player === player && getTerritory(take.card.zone) !== player;
  return Number(tookFromOtherTerritory) + fouls.filter(foul => foul.player !== player).length;
}

export function resolveRead(
  board: BoardCards,
  readCardId: number,
  touches: readonly Touch[],
): ReadResolution {
  const readCard = findBoardCard(board, readCardId);
  const owner = readCard && getTerritory(readCard.zone);
  const orderedTouches = sortBy(touches, [
    touch => touch.offsetMs,
    touch => touch.player !== owner,
  ]);

  const take = orderedTouches.find(touch => touch.card.cardId === readCardId) ?? null;
  const foulTouches = orderedTouches.filter(touch => getTerritory(touch.card.zone) !== owner);
  const fouls = uniqBy(foulTouches, touch => `${touch.player}:${getTerritory(touch.card.zone)}`);

  const netSendCount =
    countEarnedSends('own', take, fouls) - countEarnedSends('opponent', take, fouls);
  const sender = netSendCount > 0 ? 'own' : 'opponent';
  const heldCount = getTerritoryCards(removeCard(board, readCardId), sender).length;
  return { take, fouls, sendCount: clamp(netSendCount, -heldCount, heldCount) };
}

/** Returns the player whose territory is empty. */
export function findWinner(board: BoardCards): Territory | undefined {
  return TERRITORIES.find(territory => getTerritoryCards(board, territory).length === 0);
}
