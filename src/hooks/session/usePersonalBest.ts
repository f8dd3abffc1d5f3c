import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PersonalBest } from '../../domain/sessions/PersonalBest';
import { useSessionSaver } from './SessionSaver';

export function usePersonalBest(key: string | undefined): UseQueryResult<PersonalBest | null> {
  const { queue } = useSessionSaver();
  return useQuery({
    queryKey: ['personalBest', key],
    queryFn: key === undefined ? skipToken : () => queue.getPersonalBest(key),
    // A best that is still queued after a failed save has not invalidated this query.
    refetchOnMount: 'always',
  });
}
