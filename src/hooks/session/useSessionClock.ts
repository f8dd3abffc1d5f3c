import { useCallback, useMemo, useRef, useState } from 'react';

import {
  pauseStopwatch,
  readStopwatch,
  resumeStopwatch,
  startStopwatch,
} from '../../domain/sessions/stopwatch';
import { useServices } from '../../services/ServicesContext';

/** Measures session time: the milliseconds since the screen mounted, without pauses. */
export interface SessionClock {
  readonly isPaused: boolean;
  /** Returns the session time of an input event's `timeStamp`, or of the present without one. */
  readonly getElapsedMs: (eventTimestamp?: number) => number;
  readonly pause: () => void;
  readonly resume: () => void;
}

export function useSessionClock(): SessionClock {
  const { clock } = useServices();
  const stopwatchRef = useRef(startStopwatch(clock.getTimestamp()));
  const [isPaused, setIsPaused] = useState(false);

  const getElapsedMs = useCallback(
    // An event without a native stamp carries Date.now(), which is later than the monotonic clock.
    (eventTimestamp = Infinity) =>
      readStopwatch(stopwatchRef.current, Math.min(eventTimestamp, clock.getTimestamp())),
    [clock],
  );

  return useMemo(
    () => ({
      isPaused,
      getElapsedMs,
      pause() {
        stopwatchRef.current = pauseStopwatch(stopwatchRef.current, clock.getTimestamp());
        setIsPaused(true);
      },
      resume() {
        stopwatchRef.current = resumeStopwatch(stopwatchRef.current, clock.getTimestamp());
        setIsPaused(false);
      },
    }),
    [clock, getElapsedMs, isPaused],
  );
}
