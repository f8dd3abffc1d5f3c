import { subDays } from 'date-fns/subDays';
import times from 'lodash-es/times';

import { CARDS, getCardIds } from '../../src/domain/cards/deck';
import { getItemAt } from '../../src/domain/collections/getItemAt';
import type { Match } from '../../src/domain/matches/Match';
import { chooseItem, type RandomSource, shuffleItems } from '../../src/domain/random/random';
import { getLocalDate } from '../../src/domain/time/localDate';

const OPPONENTS = ['Sato', 'Mori', 'Ito', 'Abe', '高橋', '渡辺', '小林', '中村'];
const EVENTS = ['New Year Cup', 'Club practice', '県大会'];
const ROUNDS_PER_EVENT = 3;

export function createSampleMatches(
  matchCount: number,
  dayCount: number,
  now: Date,
  random: RandomSource,
): Match[] {
  return times(matchCount, index => {
    const eventIndex = Math.floor(index / ROUNDS_PER_EVENT);
    const date = subDays(now, Math.floor((eventIndex * ROUNDS_PER_EVENT * dayCount) / matchCount));
    const cardIds = shuffleItems(getCardIds(CARDS), random);
    return {
      id: `sample-${index}`,
      date: getLocalDate(date),
      opponent: chooseItem(OPPONENTS, random()),
      event: getItemAt(EVENTS, eventIndex % EVENTS.length),
      round: 1 + (index % ROUNDS_PER_EVENT),
      result: random() < 0.6 ? 'win' : 'loss',
      cardDiff: 1 + Math.floor(random() * 15),
      fouls: Math.floor(random() * 4),
      takenIds: cardIds.slice(0, 5),
      lostIds: cardIds.slice(-2),
      notes: '',
      createdAt: date.toISOString(),
      updatedAt: date.toISOString(),
    };
  });
}
