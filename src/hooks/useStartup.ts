import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CARDS } from '../domain/cards/deck';
import { validateDeck } from '../domain/cards/validateDeck';
import type { Services } from '../services/Services';
import { useServices } from '../services/ServicesContext';

type Repository = Awaited<ReturnType<Services['openRepository']>>;

/** Checks the cards and opens the repository. The splash stays until that succeeds or fails. */
export function useStartup(): UseQueryResult<Repository> {
  const { openRepository, hideSplash } = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    // A static query is not refetched by invalidation.
    staleTime: 'static',
    async queryFn() {
      validateDeck(CARDS);
      const repository = await openRepository();
      await repository.abandonOpenSessions();
      return repository;
    },
  });

  useEffect(() => {
    if (!startup.isPending) hideSplash();
  }, [startup.isPending, hideSplash]);

  return startup;
}
