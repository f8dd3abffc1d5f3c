import { serializeCardFilter } from '../cards/cardFilter';
import type { SessionPlan, SessionProgress } from '../sessions/sessionUpdate';
import type { BoardRun } from './boardRun';

export function getBoardPlan({ mode, readingOrder }: BoardRun): SessionPlan {
  return { mode, filterDesc: serializeCardFilter({}), cardCount: readingOrder.length };
}

export function getBoardProgress({ phase, answers, lastAnswerAtMs }: BoardRun): SessionProgress {
  return { answers, completion: phase === 'complete' ? { totalMs: lastAnswerAtMs } : null };
}
