import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getWeakCardIds } from '../domain/statistics/getWeakCardIds';
import type { HomeCounters } from '../domain/statistics/HomeCounters';
import type { CardTotals } from '../domain/statistics/totals';
import { useRepository } from '../services/ServicesContext';
import { useToday } from './useToday';

export function useCardTotals(): UseQueryResult<CardTotals[]> {
  return useQuery({ queryKey: ['cardTotals'], queryFn: useRepository().listCardTotals });
}

export function useWeakCardIds(): UseQueryResult<number[]> {
  const repository = useRepository();
  return useQuery({
    queryKey: ['cardTotals'],
    queryFn: repository.listCardTotals,
    select: getWeakCardIds,
  });
}

export function useHomeCounters(): UseQueryResult<HomeCounters> {
  const repository = useRepository();
  const today = useToday();
  return useQuery({
    queryKey: ['homeCounters', today],
    queryFn: () => repository.refreshHomeCounters(today),
    placeholderData: () => repository.getCachedHomeCounters(today),
  });
}
