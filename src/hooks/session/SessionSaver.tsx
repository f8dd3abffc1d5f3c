import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';

import { createSaveQueue, type SaveQueue } from '../../services/saveQueue';
import { useRepository } from '../../services/ServicesContext';
import { useRequiredContext } from '../../services/useRequiredContext';
import { useOnAppInactive } from '../useOnAppInactive';
import { useSaveFailureToast } from '../useToast';

interface SessionSaver {
  readonly queue: SaveQueue;
  /** True from a failed save until the next successful one. */
  readonly hasUnsavedUpdates: boolean;
  /** Flushes `queue`, and resolves to whether that succeeded. */
  readonly saveQueuedUpdates: () => Promise<boolean>;
}

const SessionSaverContext = createContext<SessionSaver | null>(null);

/** Owns the save queue above the navigator, so that unsaved attempts outlive their screen. */
export function SessionSaverProvider({ children }: PropsWithChildren): ReactNode {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const [queue] = useState(() => createSaveQueue(repository));
  const [hasUnsavedUpdates, setHasUnsavedUpdates] = useState(false);

  const saver = useMemo<SessionSaver>(() => {
    async function saveQueuedUpdates(): Promise<boolean> {
      try {
        const savedUpdates = await queue.flush();
        setHasUnsavedUpdates(false);
        // Refreshing after every attempt would re-render the screens beneath a timed run.
        if (savedUpdates.some(({ session }) => session.endedAt !== null))
          void queryClient.invalidateQueries();
        return true;
      } catch {
        setHasUnsavedUpdates(true);
        return false;
      }
    }
    return { queue, hasUnsavedUpdates, saveQueuedUpdates };
  }, [queue, queryClient, hasUnsavedUpdates]);

  const showSaveFailure = useSaveFailureToast();
  const handleFailure = useEffectEvent(showSaveFailure);
  useEffect(() => {
    if (hasUnsavedUpdates) handleFailure();
  }, [hasUnsavedUpdates]);

  // Not part of start-up, so that a full disk does not keep the player from exporting.
  useEffect(() => {
    repository.abandonOpenSessions().catch(() => handleFailure());
  }, [repository]);

  useOnAppInactive(() => void saver.saveQueuedUpdates());

  return <SessionSaverContext value={saver}>{children}</SessionSaverContext>;
}

export function useSessionSaver(): SessionSaver {
  return useRequiredContext(SessionSaverContext, 'SessionSaverContext');
}
