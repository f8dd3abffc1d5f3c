import type { Layout } from '../../domain/layouts/Layout';
import type { Match } from '../../domain/matches/Match';
import {
  type MatchGroup,
  type MatchTotals,
  normalizeOpponent,
} from '../../domain/matches/matchTotals';
import type { Attempt } from '../../domain/sessions/Attempt';
import type { PersonalBest } from '../../domain/sessions/PersonalBest';
import type { Session } from '../../domain/sessions/Session';
import type { CardTotals, DailyTotals } from '../../domain/statistics/totals';
import type { LessonCompletion, Mnemonic, ReviewSchedule } from '../../domain/study/studyRecords';
import { defineTable } from './Table';

const STRING = { type: 'string' } as const;
const INDEXED_STRING = { type: 'string', isIndexed: true } as const;
const NULLABLE_STRING = { type: 'string', isOptional: true } as const;
const NUMBER = { type: 'number' } as const;
const NULLABLE_NUMBER = { type: 'number', isOptional: true } as const;
const BOOLEAN = { type: 'boolean' } as const;
const JSON_TEXT = { type: 'json' } as const;

// WatermelonDB reserves the names created_at and updated_at for number columns.
const CREATED_AT = { ...STRING, name: 'created_at_iso' };
const UPDATED_AT = { ...STRING, name: 'updated_at_iso' };

const TOTALS_FIELDS = {
  mode: STRING,
  attemptCount: NUMBER,
  correctCount: NUMBER,
  timedCount: NUMBER,
  reactionSumMs: NUMBER,
};

export const sessionsTable = defineTable<Session>('sessions', session => session.id, {
  id: STRING,
  type: STRING,
  filterDesc: STRING,
  cardCount: NUMBER,
  startedAt: STRING,
  endedAt: NULLABLE_STRING,
  localDate: INDEXED_STRING,
  totalMs: NUMBER,
  correct: NUMBER,
  state: INDEXED_STRING,
});

export const attemptsTable = defineTable<Attempt>('attempts', attempt => attempt.id, {
  id: STRING,
  sessionId: STRING,
  mode: STRING,
  cardId: NUMBER,
  correct: BOOLEAN,
  reactionMs: NULLABLE_NUMBER,
  wrongSubmits: NUMBER,
  at: STRING,
  localDate: STRING,
});

export const personalBestsTable = defineTable<PersonalBest>('personal_bests', best => best.key, {
  key: STRING,
  valueMs: { ...NUMBER, isIndexed: true },
  splitsMs: JSON_TEXT,
  sessionId: STRING,
  at: STRING,
});

export function getCardTotalsId({ mode, cardId }: Attempt | CardTotals): string {
  return `${mode}:${cardId}`;
}

export const cardTotalsTable = defineTable<CardTotals>('card_totals', getCardTotalsId, {
  ...TOTALS_FIELDS,
  cardId: NUMBER,
  lastAttemptAt: STRING,
});

export function getDailyTotalsId({ mode, localDate }: Attempt | DailyTotals): string {
  return `${mode}:${localDate}`;
}

export const dailyTotalsTable = defineTable<DailyTotals>('daily_totals', getDailyTotalsId, {
  ...TOTALS_FIELDS,
  localDate: INDEXED_STRING,
});

export const layoutsTable = defineTable<Layout>('layouts', layout => layout.id, {
  id: STRING,
  name: STRING,
  active: BOOLEAN,
  slots: JSON_TEXT,
  createdAt: CREATED_AT,
  updatedAt: UPDATED_AT,
});

export const matchesTable = defineTable<Match>('matches', match => match.id, {
  id: STRING,
  date: INDEXED_STRING,
  opponent: STRING,
  event: STRING,
  round: NUMBER,
  result: STRING,
  cardDiff: NUMBER,
  fouls: NUMBER,
  takenIds: JSON_TEXT,
  lostIds: JSON_TEXT,
  notes: STRING,
  createdAt: CREATED_AT,
  updatedAt: UPDATED_AT,
});

export function getMatchTotalsId({ kind, subject }: MatchGroup): string {
  // JSON escapes the control characters that a SQL string literal cannot hold.
  return `${kind}:${JSON.stringify(normalizeOpponent(subject))}`;
}

export const matchTotalsTable = defineTable<MatchTotals>('match_totals', getMatchTotalsId, {
  kind: INDEXED_STRING,
  subject: STRING,
  matchCount: NUMBER,
  winCount: NUMBER,
  cardDiffSum: NUMBER,
  foulCount: NUMBER,
});

export function getCardRecordId({ cardId }: { cardId: number }): string {
  return String(cardId);
}

export const mnemonicsTable = defineTable<Mnemonic>('mnemonics', getCardRecordId, {
  cardId: NUMBER,
  text: STRING,
  updatedAt: UPDATED_AT,
});

export const lessonCompletionsTable = defineTable<LessonCompletion>(
  'lesson_completions',
  completion => completion.lessonId,
  { lessonId: STRING, completedAt: STRING },
);

export const reviewSchedulesTable = defineTable<ReviewSchedule>(
  'review_schedules',
  getCardRecordId,
  {
    cardId: NUMBER,
    stability: NUMBER,
    difficulty: NUMBER,
    dueDate: STRING,
    lastReviewDate: STRING,
    lastCorrectDate: NULLABLE_STRING,
    updatedAt: UPDATED_AT,
  },
);

export const TABLES = [
  sessionsTable,
  attemptsTable,
  personalBestsTable,
  cardTotalsTable,
  dailyTotalsTable,
  layoutsTable,
  matchesTable,
  matchTotalsTable,
  mnemonicsTable,
  lessonCompletionsTable,
  reviewSchedulesTable,
];
