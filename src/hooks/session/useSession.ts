import { useEffect, useEffectEvent } from 'react';

import {
  type BestComparison,
  compareWithBest,
  type PersonalBest,
} from '../../domain/sessions/PersonalBest';
import type { SessionPlan, SessionProgress } from '../../domain/sessions/sessionUpdate';
import { useKeepAwake } from '../useKeepAwake';
import { type LeaveConfirmation, useLeaveConfirmation } from '../useLeaveConfirmation';
import { useOnAppInactive } from '../useOnAppInactive';
import { usePreviousBest } from './bestQueries';
import { type SessionClock, useSessionClock } from './useSessionClock';
import { useSessionRecording } from './useSessionRecording';

interface SessionOptions {
  readonly plan: SessionPlan;
  readonly progress: SessionProgress;
  /** Called once, when `progress.isResultReady` is true and the screen may be replaced. */
  readonly onFinish: (bestComparison: BestComparison) => void;
}

export interface ActiveSession extends SessionClock {
  readonly leaveConfirmation: LeaveConfirmation;
  /** The best for `plan.bestKey` before this session. */
  readonly previousBest: PersonalBest | null;
}

/** Provides what every timed mode shares: its clock, pausing, saving, abandoning and its best. */
export function useSession({ plan, progress, onFinish }: SessionOptions): ActiveSession {
  const clock = useSessionClock();
  const bestQuery = usePreviousBest(plan.bestKey);
  const previousBest = bestQuery.data ?? null;
  const isComplete = progress.completion !== null;
  const hasProgress = progress.hasUnrecordedProgress || progress.answers.length > 0;

  useSessionRecording(plan, progress, clock);
  useOnAppInactive(clock.pause);
  useKeepAwake(!clock.isPaused);
  const leaveConfirmation = useLeaveConfirmation(hasProgress && !isComplete, clock.pause);

  const handleCompletion = useEffectEvent(() => {
    // If the previous best could not be read, the result claims no new one.
    const candidate = bestQuery.isSuccess ? progress.completion?.bestCandidate : null;
    onFinish(compareWithBest(candidate ?? null, previousBest));
  });
  useEffect(() => {
    if (progress.isResultReady) handleCompletion();
  }, [progress.isResultReady]);

  return { ...clock, leaveConfirmation, previousBest };
}
