import type { LessonCompletion } from '../study/studyRecords';
import { getLocalDate } from '../time/localDate';
import type { Answer, Attempt } from './Attempt';
import type { BestCandidate, PersonalBest } from './PersonalBest';
import { getSessionType, type PracticeMode, type Session, type SessionState } from './Session';

/** The properties of a session that are known at its start. */
export interface SessionPlan {
  readonly mode: PracticeMode;
  readonly filterDesc: string;
  readonly cardCount: number;
  /** Set by the modes that keep a personal best. */
  readonly bestKey?: string;
}

export interface SessionCompletion {
  readonly totalMs: number;
  readonly bestCandidate?: BestCandidate | null;
  readonly completedLessonId?: string;
}

/** The part of a mode's state that the shared session logic reads. */
export interface SessionProgress {
  /** Append-only. Each becomes an attempt. */
  readonly answers: readonly Answer[];
  /** `null` until the last answer. */
  readonly completion: SessionCompletion | null;
  /** True once the feedback on the last answer is over. */
  readonly isResultReady: boolean;
  /** True between an answer and a prompt that follows it automatically. Saving waits meanwhile. */
  readonly isPromptPending?: boolean;
  /** True if leaving would lose progress that `answers` does not hold. */
  readonly hasUnrecordedProgress?: boolean;
}

/** A session at one instant. */
interface SessionSnapshot extends SessionPlan, SessionCompletion {
  readonly id: string;
  readonly startedAt: string;
  readonly state: SessionState;
  readonly answers: readonly Answer[];
  /** The number of leading `answers` that an earlier update already holds. */
  readonly recordedAnswerCount: number;
}

/** The records that one change to a session writes. */
export interface SessionUpdate {
  readonly session: Session;
  readonly newAttempts: readonly Attempt[];
  /** Stored only if it is lower than the stored best with the same key. */
  readonly best: PersonalBest | null;
  readonly completedLesson: LessonCompletion | null;
}

export function createSessionUpdate(
  snapshot: SessionSnapshot,
  now: Date,
  createId: () => string,
): SessionUpdate {
  const {
    id: sessionId,
    mode,
    state,
    answers,
    bestKey,
    bestCandidate,
    completedLessonId: lessonId,
  } = snapshot;
  const at = now.toISOString();
  const localDate = getLocalDate(now);
  const isFinished = state === 'finished';
  return {
    session: {
      id: sessionId,
      type: getSessionType(mode),
      filterDesc: snapshot.filterDesc,
      cardCount: snapshot.cardCount,
      startedAt: snapshot.startedAt,
      endedAt: isFinished || state === 'abandoned' ? at : null,
      localDate,
      totalMs: Math.round(snapshot.totalMs),
      correct: answers.filter(answer => answer.correct).length,
      state,
    },
    newAttempts: answers
      .slice(snapshot.recordedAnswerCount)
      .map(({ cardId, correct, reactionMs, wrongSubmits }) => ({
        id: createId(),
        sessionId,
        mode,
        cardId,
        correct,
        reactionMs,
        wrongSubmits,
        at,
        localDate,
      })),
    best:
      isFinished && bestKey && bestCandidate
        ? { ...bestCandidate, key: bestKey, sessionId, at }
        : null,
    completedLesson: isFinished && lessonId ? { lessonId, completedAt: at } : null,
  };
}
