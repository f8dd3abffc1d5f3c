import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { SessionState } from '../../domain/sessions/Session';
import {
  createSessionUpdate,
  type SessionPlan,
  type SessionProgress,
} from '../../domain/sessions/sessionUpdate';
import { useServices } from '../../services/ServicesContext';
import { useSessionSaver } from './SessionSaver';
import type { SessionClock } from './useSessionClock';

/** Lets the next prompt be drawn first: on iOS a database call blocks the JS thread. */
const SAVE_DELAY_MS = 50;

function getOpenState(clock: SessionClock): SessionState {
  return clock.isPaused ? 'paused' : 'running';
}

/** Queues and saves each change of a session. Unmounting before completion abandons it. */
export function useSessionRecording(
  plan: SessionPlan,
  progress: SessionProgress,
  clock: SessionClock,
): void {
  const services = useServices();
  const { queue, saveQueuedUpdates } = useSessionSaver();
  const [identity] = useState(() => ({
    id: services.createId(),
    startedAt: services.clock.getDate().toISOString(),
  }));
  const recordedAnswerCountRef = useRef(0);

  const { answers, completion, isPromptPending = false } = progress;
  const state = completion ? 'finished' : getOpenState(clock);

  const enqueueUpdate = useEffectEvent((nextState: SessionState) => {
    const snapshot = {
      ...plan,
      ...identity,
      state: nextState,
      answers,
      recordedAnswerCount: recordedAnswerCountRef.current,
      totalMs: clock.getElapsedMs(),
      ...completion,
    };
    queue.enqueue(createSessionUpdate(snapshot, services.clock.getDate(), services.createId));
    recordedAnswerCountRef.current = answers.length;
  });
  const startSave = useEffectEvent(() => void saveQueuedUpdates());
  const handleUnmount = useEffectEvent(() => {
    if (state !== 'finished') enqueueUpdate('abandoned');
    startSave();
  });

  useEffect(() => {
    enqueueUpdate(state);
  }, [state, answers.length]);

  useEffect(() => {
    // Timers do not run in the background, so a pause saves without the delay.
    if (clock.isPaused) startSave();
    if (clock.isPaused || isPromptPending) return;
    const timeoutId = setTimeout(() => startSave(), SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [state, answers.length, clock.isPaused, isPromptPending]);

  useEffect(() => () => handleUnmount(), []);
}
