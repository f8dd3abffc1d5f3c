import uniqueId from 'lodash-es/uniqueId';

import type { Layout } from '../src/domain/layouts/Layout';
import type { Match } from '../src/domain/matches/Match';
import type { Answer, Attempt } from '../src/domain/sessions/Attempt';
import type { PersonalBest } from '../src/domain/sessions/PersonalBest';
import type { Session } from '../src/domain/sessions/Session';
import type { SessionUpdate } from '../src/domain/sessions/sessionUpdate';
import type { CardTotals } from '../src/domain/statistics/totals';
import type { ReviewSchedule } from '../src/domain/study/studyRecords';

export const INSTANT = '2027-01-09T10:00:00.000Z';
const LOCAL_DATE = '2027-01-09';

export function buildAnswer(overrides: Partial<Answer> = {}): Answer {
  return { cardId: 1, correct: true, reactionMs: 1000, wrongSubmits: 0, ...overrides };
}

export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    ...buildAnswer(),
    id: uniqueId('attempt-'),
    sessionId: 'session-1',
    mode: 'trainerUpperVerse',
    at: INSTANT,
    localDate: LOCAL_DATE,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: 'session-1',
    type: 'trainer',
    filterDesc: '{}',
    cardCount: 10,
    startedAt: INSTANT,
    endedAt: INSTANT,
    localDate: LOCAL_DATE,
    totalMs: 10_000,
    correct: 10,
    state: 'finished',
    ...overrides,
  };
}

export function buildBest(overrides: Partial<PersonalBest> = {}): PersonalBest {
  return {
    key: 'flow:100',
    valueMs: 60_000,
    splitsMs: [],
    sessionId: 'session-1',
    at: INSTANT,
    ...overrides,
  };
}

export function buildSessionUpdate(overrides: Partial<SessionUpdate> = {}): SessionUpdate {
  return {
    session: buildSession(),
    newAttempts: [],
    best: null,
    completedLesson: null,
    ...overrides,
  };
}

export function buildCardTotals(overrides: Partial<CardTotals> = {}): CardTotals {
  return {
    mode: 'trainerTorifuda',
    cardId: 1,
    attemptCount: 1,
    correctCount: 1,
    timedCount: 1,
    reactionSumMs: 1000,
    lastAttemptAt: INSTANT,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: uniqueId('match-'),
    date: LOCAL_DATE,
    opponent: 'Sato',
    event: 'New Year Cup',
    round: 1,
    result: 'win',
    cardDiff: 5,
    fouls: 1,
    takenIds: [],
    lostIds: [],
    notes: '',
    createdAt: INSTANT,
    updatedAt: INSTANT,
    ...overrides,
  };
}

export function buildLayout(overrides: Partial<Layout> = {}): Layout {
  return {
    id: uniqueId('layout-'),
    name: 'Tournament',
    active: true,
    slots: [{ zone: 'ownR', row: 3, position: 1, cardId: 87 }],
    createdAt: INSTANT,
    updatedAt: INSTANT,
    ...overrides,
  };
}

export function buildSchedule(overrides: Partial<ReviewSchedule> = {}): ReviewSchedule {
  return {
    cardId: 1,
    stability: 2.3,
    difficulty: 5,
    dueDate: LOCAL_DATE,
    lastReviewDate: '2027-01-07',
    lastCorrectDate: '2027-01-07',
    updatedAt: INSTANT,
    ...overrides,
  };
}
