import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FlowBest } from '../domain/flow/flowSession';
import type { PracticeMode } from '../domain/sessions/Session';
import { getWeakCardIds } from '../domain/statistics/getWeakCardIds';
import type { HomeCounters } from '../domain/statistics/HomeCounters';
import type { CardTotals } from '../domain/statistics/totals';
import {
  createTrend,
  getTrendStartDate,
  type Trend,
  type TrendRange,
} from '../domain/statistics/trend';
import { useRepository } from '../services/ServicesContext';
import { useToday } from './useToday';

export function useCardTotals(): UseQueryResult<CardTotals[]> {
  return useQuery({ queryKey: ['cardTotals'], queryFn: useRepository().listCardTotals });
}

export function useWeakCardIds(): UseQueryResult<number[]> {
  return useQuery({
    queryKey: ['cardTotals'],
    queryFn: useRepository().listCardTotals,
    select: getWeakCardIds,
  });
}

export function useFlowBests(): UseQueryResult<FlowBest[]> {
  return useQuery({ queryKey: ['flowBests'], queryFn: useRepository().listFlowBests });
}

export function useTrend(mode: PracticeMode, trendRange: TrendRange): UseQueryResult<Trend | null> {
  const repository = useRepository();
  const startDate = getTrendStartDate(trendRange, useToday());
  return useQuery({
    queryKey: ['trend', mode, startDate],
    queryFn: async () => createTrend(await repository.listDailyTotals(mode, startDate)),
    placeholderData: keepPreviousData,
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
