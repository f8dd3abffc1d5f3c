import { useEffectEvent, useLayoutEffect } from 'react';

import type { SessionClock } from './useSessionClock';

/**
 * Reports the session time one frame after the commit in which `promptIndex` changed, which is the
 * closest estimate of when the prompt was drawn. `promptIndex` is `null` while there is no prompt.
 */
export function usePromptShown(
  { getElapsedMs }: SessionClock,
  promptIndex: number | null,
  onShown: (atMs: number) => void,
): void {
  const handleShown = useEffectEvent(onShown);

  useLayoutEffect(() => {
    if (promptIndex === null) return;
    const frameId = requestAnimationFrame(() => handleShown(getElapsedMs()));
    return () => cancelAnimationFrame(frameId);
  }, [promptIndex, getElapsedMs]);
}
