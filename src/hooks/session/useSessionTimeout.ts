import { useEffect, useEffectEvent } from 'react';

import type { SessionClock } from './useSessionClock';

/** Calls `onTimeout` when session time reaches `deadlineMs`. A pause suspends the timeout. */
export function useSessionTimeout(
  { isPaused, getElapsedMs }: SessionClock,
  deadlineMs: number | null,
  onTimeout: (atMs: number) => void,
): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (isPaused || deadlineMs === null) return;
    const timeoutId = setTimeout(
      // A timer can fire a fraction of a millisecond early.
      () => handleTimeout(Math.max(getElapsedMs(), deadlineMs)),
      Math.max(deadlineMs - getElapsedMs(), 0),
    );
    return () => clearTimeout(timeoutId);
  }, [isPaused, getElapsedMs, deadlineMs]);
}
