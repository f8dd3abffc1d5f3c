import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useSaveFailureToast } from './useToast';

export type WriteMutation<Input, Output = void> = UseMutationResult<Output, Error, Input>;

/** Runs a repository write, then refreshes every mounted query. A failure shows the toast. */
export function useWriteMutation<Input = void, Output = void>(
  write: (input: Input) => Promise<Output>,
): WriteMutation<Input, Output> {
  const queryClient = useQueryClient();
  const showSaveFailure = useSaveFailureToast();
  return useMutation({
    mutationFn: write,
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showSaveFailure,
  });
}
