import { START_DELAY_MS } from '../sessions/promptTiming';
import type { SessionPlan, SessionProgress } from '../sessions/sessionUpdate';
import { getTrainerBestCandidate, getTrainerBestKey } from './trainerBest';
import type { TrainerRun } from './trainerRun';
import { getQuestionCount, type TrainerConfig } from './trainerSetup';

export function getTrainerPlan(config: TrainerConfig): SessionPlan {
  return {
    mode: config.prompt === 'torifuda' ? 'trainerTorifuda' : 'trainerUpperVerse',
    filterDesc: config.filterDesc,
    cardCount: getQuestionCount(config),
    bestKey: getTrainerBestKey(config),
    lessonId: config.lessonId,
  };
}

/** Returns the time from the first prompt to the latest answer. */
export function getTrainerTotalMs(run: TrainerRun): number {
  return Math.round(run.lastAnswerAtMs - START_DELAY_MS);
}

export function getTrainerProgress(run: TrainerRun): SessionProgress {
  return {
    answers: run.answers,
    isPromptPending: run.phase === 'flashing',
    completion:
      run.phase === 'complete'
        ? { totalMs: getTrainerTotalMs(run), bestCandidate: getTrainerBestCandidate(run.answers) }
        : null,
  };
}
