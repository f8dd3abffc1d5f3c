import type { Answer } from '../sessions/Attempt';
import { START_DELAY_MS } from '../sessions/promptTiming';
import type { SessionCompletion, SessionPlan, SessionProgress } from '../sessions/sessionUpdate';
import { getTrainerBestCandidate, getTrainerBestKey } from './trainerBest';
import { isFullyAnswered, type TrainerRun } from './trainerRun';
import { getQuestionCount, type TrainerConfig } from './trainerSetup';

export function getTrainerPlan(config: TrainerConfig): SessionPlan {
  return {
    mode: config.prompt === 'torifuda' ? 'trainerTorifuda' : 'trainerUpperVerse',
    filterDesc: config.filterDesc,
    cardCount: getQuestionCount(config),
    bestKey: getTrainerBestKey(config),
  };
}

/** Returns the time from the first prompt to the latest answer. */
export function getTrainerTotalMs(run: TrainerRun): number {
  return Math.round(run.lastAnswerAtMs - START_DELAY_MS);
}

/** A run completes its lesson if each of its cards is answered correctly at least once. */
export function getCompletedLessonId(
  { cardIds, lessonId }: TrainerConfig,
  answers: readonly Answer[],
): string | undefined {
  const correctIds = answers.filter(answer => answer.correct).map(answer => answer.cardId);
  return cardIds.every(cardId => correctIds.includes(cardId)) ? lessonId : undefined;
}

function getCompletion(run: TrainerRun, config: TrainerConfig): SessionCompletion {
  return {
    totalMs: getTrainerTotalMs(run),
    bestCandidate: getTrainerBestCandidate(run.answers),
    completedLessonId: getCompletedLessonId(config, run.answers),
  };
}

export function getTrainerProgress(run: TrainerRun, config: TrainerConfig): SessionProgress {
  return {
    answers: run.answers,
    isPromptPending: run.phase === 'flashing',
    completion: isFullyAnswered(run) ? getCompletion(run, config) : null,
    isResultReady: run.phase === 'complete',
  };
}
