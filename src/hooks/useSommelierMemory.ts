import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { fetchFacts, forgetFacts } from '../api/sommelier';
import { queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showErrorToast } from '../stores/toast';

export function useSommelierMemory(userId: string) {
  const options = queryOptions({
    queryKey: createQueryKey('memories', userId),
    queryFn: () => fetchFacts(userId),
    staleTime: 0,
  });
  const deletion = useMutation({
    mutationFn: forgetFacts,
    // The cache is empty after a sign-out, and must stay so.
    onSuccess: facts =>
      queryClient.setQueryData(options.queryKey, cachedFacts => cachedFacts && facts),
    onError: showErrorToast,
  });
  return {
    factsQuery: useQuery(options),
    deleteFacts: deletion.mutate,
    isDeleting: deletion.isPending,
  };
}
