import type { LocalDate } from '../time/localDate';

export const SESSION_TYPES = [
  'trainer',
  'flow',
  'simulator',
  'blind',
  'kimarijiChange',
  'practiceMatch',
] as const;

type SessionType = (typeof SESSION_TYPES)[number];

/** The session types, with the Trainer's two prompts kept apart. */
export const PRACTICE_MODES = [
  'trainerUpperVerse',
  'trainerTorifuda',
  'flow',
  'simulator',
  'blind',
  'kimarijiChange',
  'practiceMatch',
] as const;

export type PracticeMode = (typeof PRACTICE_MODES)[number];

export const SESSION_STATES = ['running', 'paused', 'finished', 'abandoned'] as const;

export type SessionState = (typeof SESSION_STATES)[number];

export interface Session {
  readonly id: string;
  readonly type: SessionType;
  readonly filterDesc: string;
  readonly cardCount: number;
  readonly startedAt: string;
  /** `null` until the session ends, and for a session that the process did not outlive. */
  readonly endedAt: string | null;
  /** The local day of the latest change: for a finished session, the day it finished. */
  readonly localDate: LocalDate;
  readonly totalMs: number;
  /** The number of correct answers. */
  readonly correct: number;
  readonly state: SessionState;
}

export function getSessionType(mode: PracticeMode): SessionType {
  return mode === 'trainerUpperVerse' || mode === 'trainerTorifuda' ? 'trainer' : mode;
}
