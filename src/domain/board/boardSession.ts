import { serializeCardFilter } from '../cards/cardFilter';
import type { SessionPlan, SessionProgress } from '../sessions/sessionUpdate';
import type { BoardRun } from './boardRun';

export function getBoardPlan({ mode, readingOrder }: BoardRun): SessionPlan {
  return { mode, filterDesc: serializeCardFilter({}), cardCount: readingOrder.length };
}

export function getBoardProgress({ phase, answers }: BoardRun): SessionProgress {
  const totalMs = answers.at(-1)?.answeredAtMs ?? 0;
  return { answers, completion: phase === 'complete' ? { totalMs } : null };
}
