import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy';

import { createSeededRandom } from '../../../dev/createSeededRandom';
import { getTerritory } from '../board/areas';
import { createStarterSlots } from '../layouts/createStarterSlots';
import { chooseItem, type RandomSource } from '../random/random';
import { createPracticeMatch, getCurrentRead, type PracticeMatch } from './PracticeMatch';
import { type PracticeMatchEvent, reducePracticeMatch } from './reducePracticeMatch';

const MAX_EVENT_COUNT = 20_000;

/** Plays like a player who takes, touches a random card or waits, by chance. */
function chooseEvent(match: PracticeMatch, random: RandomSource): PracticeMatchEvent {
  const { phase, shownAtMs, advanceAtMs, lastReadEndAtMs: atMs } = match;
  const randomCardId = chooseItem(match.board, random()).cardId;
  if (phase === 'arranging') return { type: 'readRequested', atMs };
  if (match.selectedCardId !== null) return { type: 'sendConfirmed', atMs };
  if (phase === 'sending') return { type: 'cardTouched', cardId: randomCardId, atMs };
  if (advanceAtMs === null) return { type: 'readingShown', atMs };
  if (shownAtMs === null || random() < 0.4) return { type: 'advanced', atMs: advanceAtMs };
  const cardId = random() < 0.9 ? getCurrentRead(match).cardId : randomCardId;
  return { type: 'cardTouched', cardId, atMs: shownAtMs + random() * (advanceAtMs - shownAtMs) };
}

function playMatch(seed: number) {
  const random = createSeededRandom(seed);
  const setup = {
    cardsPerSide: chooseItem([8, 25] as const, random()),
    opponentLevel: chooseItem([1, 2, 3, 4, 5], random()),
    tempo: 'normal',
  } as const;
  const dealtMatch = createPracticeMatch(
    setup,
    chooseItem([null, [], createStarterSlots()], random()),
    random,
  );
  let match = dealtMatch;
  for (
    let eventCount = 0;
    match.phase !== 'complete' && eventCount < MAX_EVENT_COUNT;
    eventCount++
  ) {
    match = reducePracticeMatch(match, chooseEvent(match, random));
  }
  return { dealtBoard: dealtMatch.board, match };
}

describe('1,000 matches with a random player', () => {
  const playedMatches = fc
    .sample(fc.noBias(fc.integer()), { seed: 1, numRuns: 1000 })
    .map(playMatch);

  it('each end with cards in exactly one territory', () => {
    for (const { match } of playedMatches) {
      expect(match.phase).toBe('complete');
      expect(new Set(match.board.map(card => getTerritory(card.zone))).size).toBe(1);
    }
  });

  it('each end with every dealt card either taken once or on the board once', () => {
    for (const { dealtBoard, match } of playedMatches) {
      const accountedCards = [...match.board, ...match.records.filter(record => record.take)];
      expect(sortBy(accountedCards.map(card => card.cardId))).toEqual(
        sortBy(dealtBoard.map(card => card.cardId)),
      );
    }
  });
});
