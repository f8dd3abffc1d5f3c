import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type DailyReview, loadDailyReview } from '../domain/study/dailyReview';
import { useRepository, useServices } from '../services/ServicesContext';
import { useToday } from './useToday';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';

export function useCompletedLessonIds(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['completedLessonIds'],
    queryFn: useRepository().listCompletedLessonIds,
  });
}

export function useDailyReview(): UseQueryResult<DailyReview> {
  const repository = useRepository();
  const today = useToday();
  return useQuery({
    queryKey: ['dailyReview', today],
    queryFn: () => loadDailyReview(repository, today),
  });
}

/** Resolves to an empty string for a card without a mnemonic. */
export function useMnemonicText(cardId: number): UseQueryResult<string> {
  return useQuery({
    queryKey: ['mnemonics'],
    queryFn: useRepository().listMnemonics,
    select: mnemonics => mnemonics.find(mnemonic => mnemonic.cardId === cardId)?.text ?? '',
  });
}

export function useSaveMnemonic(cardId: number): WriteMutation<string> {
  const repository = useRepository();
  const { clock } = useServices();
  return useWriteMutation(text =>
    repository.saveMnemonic({ cardId, text, updatedAt: clock.getDate().toISOString() }),
  );
}
