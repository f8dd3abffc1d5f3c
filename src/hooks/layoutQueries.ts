import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findActiveLayout, type Layout, type LayoutContent } from '../domain/layouts/Layout';
import { useRepository, useServices } from '../services/ServicesContext';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export function useLayouts(): UseQueryResult<Layout[]> {
  return useQuery({ queryKey: ['layouts'], queryFn: useRepository().listLayouts });
}

export function useActiveLayout(): UseQueryResult<Layout | null> {
  return useQuery({
    queryKey: ['layouts'],
    queryFn: useRepository().listLayouts,
    select: findActiveLayout,
  });
}

export function useSaveLayout(): WriteMutation<LayoutContent> {
  const repository = useRepository();
  const { clock } = useServices();
  return useWriteMutation(layout => repository.saveLayout(layout, clock.getDate().toISOString()));
}

export function useActivateLayout(): WriteMutation<string> {
  return useWriteMutation(useRepository().activateLayout);
}

export function useDeleteLayout(): WriteMutation<string> {
  return useWriteMutation(useRepository().deleteLayout);
}
