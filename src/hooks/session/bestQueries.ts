import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { PersonalBest } from '../../domain/sessions/PersonalBest';
import { useSessionSaver } from './SessionSaver';

export function usePersonalBest(key: string): UseQueryResult<PersonalBest | null> {
  const { queue } = useSessionSaver();
  return useQuery({ queryKey: ['personalBest', key], queryFn: () => queue.getPersonalBest(key) });
}

/** Reads the best once, so that the caller's own result does not replace it when that is saved. */
export function usePreviousBest(key: string | undefined): UseQueryResult<PersonalBest | null> {
  const { queue } = useSessionSaver();
  return useQuery({
    queryKey: ['previousBest', useId(), key],
    queryFn: key === undefined ? skipToken : () => queue.getPersonalBest(key),
    staleTime: 'static',
  });
}
