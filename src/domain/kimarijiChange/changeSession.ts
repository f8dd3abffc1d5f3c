import { serializeCardFilter } from '../cards/cardFilter';
import { START_DELAY_MS } from '../sessions/promptTiming';
import type { SessionPlan, SessionProgress } from '../sessions/sessionUpdate';
import type { ChangeRun } from './changeRun';

export function getChangePlan({ questions }: ChangeRun): SessionPlan {
  const cardIds = questions.map(question => question.readCard.id);
  return {
    mode: 'kimarijiChange',
    filterDesc: serializeCardFilter({ cardIds }),
    cardCount: questions.length,
  };
}

export function getChangeProgress({
  phase,
  questions,
  answers,
  lastAnswerAtMs,
}: ChangeRun): SessionProgress {
  return {
    answers,
    completion:
      answers.length === questions.length ? { totalMs: lastAnswerAtMs - START_DELAY_MS } : null,
    isResultReady: phase === 'complete',
  };
}
