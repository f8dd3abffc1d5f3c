import { serializeCardFilter } from '../cards/cardFilter';
import type { SessionPlan, SessionProgress } from '../sessions/sessionUpdate';
import type { PracticeMatch } from './PracticeMatch';

export function getPracticeMatchPlan({ reads }: PracticeMatch): SessionPlan {
  return { mode: 'practiceMatch', filterDesc: serializeCardFilter({}), cardCount: reads.length };
}

export function getPracticeMatchProgress({
  phase,
  answers,
  records,
  lastReadEndAtMs,
}: PracticeMatch): SessionProgress {
  return {
    answers,
    hasUnrecordedProgress: records.length > 0,
    isResultReady: phase === 'complete',
    completion: phase === 'complete' ? { totalMs: lastReadEndAtMs } : null,
  };
}
