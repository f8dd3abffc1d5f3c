import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Match, MatchContent } from '../domain/matches/Match';
import type { MatchGroup, MatchTotals } from '../domain/matches/matchTotals';
import { useRepository, useServices } from '../services/ServicesContext';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

const PAGE_SIZE = 50;

/** Returns the matches loaded so far, newest first. */
export function useMatches(): UseInfiniteQueryResult<Match[]> {
  const repository = useRepository();
  return useInfiniteQuery({
    queryKey: ['matches'],
    queryFn: ({ pageParam: offset }) => repository.listMatches(offset, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
  });
}

export function useMatchTotals(kind: MatchGroup['kind']): UseQueryResult<MatchTotals[]> {
  const repository = useRepository();
  return useQuery({
    queryKey: ['matchTotals', kind],
    queryFn: () => repository.listMatchTotals(kind),
  });
}

export function useSaveMatch(matchId: string): WriteMutation<MatchContent> {
  const repository = useRepository();
  const { clock } = useServices();
  return useWriteMutation(content =>
    repository.saveMatch(matchId, content, clock.getDate().toISOString()),
  );
}

export function useDeleteMatch(): WriteMutation<string> {
  return useWriteMutation(useRepository().deleteMatch);
}
