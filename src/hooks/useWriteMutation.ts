import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useSaveFailureToast } from './useToast';

export type WriteMutation<Input> = UseMutationResult<void, Error, Input>;

/** Runs a repository write, then refreshes every mounted query. A failure shows the toast. */
export function useWriteMutation<Input = void>(
  write: (input: Input) => Promise<void>,
): WriteMutation<Input> {
  const queryClient = useQueryClient();
  const showSaveFailure = useSaveFailureToast();
  return useMutation({
    mutationFn: write,
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showSaveFailure,
  });
}
