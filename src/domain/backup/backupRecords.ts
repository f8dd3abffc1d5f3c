import { z } from 'zod/v3';

import { ZONES } from '../board/areas';
import { cardIdSchema } from '../cards/deck';
import type { Layout } from '../layouts/Layout';
import { layoutNameSchema } from '../layouts/layoutName';
import { areValidSlotEntries } from '../layouts/layoutRules';
import { type Match, matchSchema } from '../matches/Match';
import type { Attempt } from '../sessions/Attempt';
import type { PersonalBest } from '../sessions/PersonalBest';
import { PRACTICE_MODES, type Session, SESSION_STATES, SESSION_TYPES } from '../sessions/Session';
import {
  countSchema,
  instantSchema,
  localDateSchema,
  recordIdSchema,
} from '../storage/recordFields';
import {
  type LessonCompletion,
  type Mnemonic,
  mnemonicTextSchema,
  type ReviewSchedule,
} from '../study/studyRecords';

export const BACKUP_FORMAT_VERSION = 1;

/** The record type of each array in a backup file. Derived totals are not among them. */
export interface BackupRecords {
  sessions: Session;
  attempts: Attempt;
  personalBests: PersonalBest;
  layouts: Layout;
  matches: Match;
  mnemonics: Mnemonic;
  lessonCompletions: LessonCompletion;
  reviewSchedules: ReviewSchedule;
}

export type CollectionName = keyof BackupRecords;

const slotEntrySchema = z.object({
  zone: z.enum(ZONES),
  row: z.union([z.literal(1), z.literal(2), z.literal(3)]),
  position: countSchema,
  cardId: cardIdSchema,
});

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<BackupRecords[Name]> } = {
  sessions: z.object({
    id: recordIdSchema,
    type: z.enum(SESSION_TYPES),
    filterDesc: z.string(),
    cardCount: countSchema,
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
    localDate: localDateSchema,
    totalMs: countSchema,
    correct: countSchema,
    state: z.enum(SESSION_STATES),
  }),
  attempts: z.object({
    id: recordIdSchema,
    sessionId: recordIdSchema,
    mode: z.enum(PRACTICE_MODES),
    cardId: cardIdSchema,
    correct: z.boolean(),
    reactionMs: countSchema.nullable(),
    wrongSubmits: countSchema,
    at: instantSchema,
    localDate: localDateSchema,
  }),
  personalBests: z.object({
    key: recordIdSchema,
    valueMs: countSchema,
    splitsMs: z.array(countSchema),
    sessionId: recordIdSchema,
    at: instantSchema,
  }),
  layouts: z.object({
    id: recordIdSchema,
    name: layoutNameSchema,
    active: z.boolean(),
    slots: z.array(slotEntrySchema).refine(areValidSlotEntries),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  matches: matchSchema,
  mnemonics: z.object({ cardId: cardIdSchema, text: mnemonicTextSchema, updatedAt: instantSchema }),
  lessonCompletions: z.object({ lessonId: recordIdSchema, completedAt: instantSchema }),
  reviewSchedules: z.object({
    cardId: cardIdSchema,
    // The ranges that FSRS accepts.
    stability: z.number().min(0.001).finite(),
    difficulty: z.number().min(1).max(10),
    dueDate: localDateSchema,
    lastReviewDate: localDateSchema,
    lastCorrectDate: localDateSchema.nullable(),
    updatedAt: instantSchema,
  }),
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];
