import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CARDS } from '../domain/cards/deck';
import { validateDeck } from '../domain/cards/validateDeck';
import type { Repository } from '../services/Services';
import { useServices } from '../services/ServicesContext';

/** Checks the cards and opens the repository. The splash stays until that succeeds or fails. */
export function useStartup(): UseQueryResult<Repository> {
  const { openRepository, hideSplash } = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    // A static query is not refetched by invalidation.
    staleTime: 'static',
    queryFn() {
      validateDeck(CARDS);
      return openRepository();
    },
  });

  useEffect(() => {
    if (!startup.isPending) hideSplash();
  }, [startup.isPending, hideSplash]);

  return startup;
}
