import { addSeconds } from 'date-fns/addSeconds';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import range from 'lodash-es/range';
import times from 'lodash-es/times';
import { v7 as createUuid } from 'uuid';

import { CARDS } from '../../src/domain/cards/deck';
import { chooseItem, type RandomSource } from '../../src/domain/random/random';
import type { Answer } from '../../src/domain/sessions/Attempt';
import type { PracticeMode } from '../../src/domain/sessions/Session';
import { createSessionUpdate, type SessionUpdate } from '../../src/domain/sessions/sessionUpdate';

const DAILY_MODES: readonly PracticeMode[] = [
  'blind',
  'simulator',
  'flow',
  'trainerUpperVerse',
  'trainerTorifuda',
];
const ANSWERS_PER_SESSION = 20;

/** Simulates a player who has become faster over the last weeks and confuses a few cards. */
function createAnswer(daysAgo: number, random: RandomSource): Answer {
  const card = chooseItem(CARDS, random());
  const correct = random() < (card.id % 16 === 0 ? 0.55 : 0.94);
  const cardFactor = card.id % 5 === 0 ? 1.5 : 1;
  const baseMs = 2400 - 1600 * Math.exp(-daysAgo / 40) + card.kimarijiLength * 120;
  const reactionMs = Math.round(baseMs * cardFactor * (0.7 + 0.6 * random()));
  return { cardId: card.id, correct, reactionMs: correct ? reactionMs : null, wrongSubmits: 0 };
}

export function createSampleSessions(
  dayCount: number,
  now: Date,
  random: RandomSource,
): SessionUpdate[] {
  return range(dayCount - 1, -1, -1).flatMap(daysAgo =>
    DAILY_MODES.map((mode, modeIndex) => {
      const date = addSeconds(startOfDay(subDays(now, daysAgo)), modeIndex);
      let sequenceNumber = 0;
      const createId = (): string =>
        createUuid({ msecs: date.getTime(), seq: sequenceNumber++, random: new Uint8Array(16) });
      const snapshot = {
        id: createId(),
        mode,
        filterDesc: '{}',
        cardCount: ANSWERS_PER_SESSION,
        startedAt: date.toISOString(),
        state: 'finished' as const,
        totalMs: 40_000,
        answers: times(ANSWERS_PER_SESSION, () => createAnswer(daysAgo, random)),
        recordedAnswerCount: 0,
      };
      return createSessionUpdate(snapshot, date, createId);
    }),
  );
}
