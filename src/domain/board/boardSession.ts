import { serializeCardFilter } from '../cards/cardFilter';
import type { SessionPlan, SessionProgress } from '../sessions/sessionUpdate';
import { type BoardRun, isLastRead } from './boardRun';

export function getBoardPlan({ mode, readingOrder }: BoardRun): SessionPlan {
  return { mode, filterDesc: serializeCardFilter({}), cardCount: readingOrder.length };
}

export function getBoardProgress(run: BoardRun): SessionProgress {
  const isFullyAnswered = run.answers.length > run.readIndex && isLastRead(run);
  return {
    answers: run.answers,
    completion: isFullyAnswered ? { totalMs: run.lastAnswerAtMs } : null,
    isResultReady: run.phase === 'complete',
  };
}
