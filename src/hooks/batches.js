import { matchMutation, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { changeStatuses, listStatusOptions } from '../services/batches';

const BATCH_MUTATION_KEY = ['changeStatuses'];

/** @param {import('../services/schema').PackageSelection} selection */
export function useStatusOptions(selection) {
  return useQuery({
    queryKey: ['statusOptions', selection],
    queryFn: () => listStatusOptions(selection),
    // A cached result would offer the statuses that were valid before the previous batch.
    gcTime: 0,
    meta: { resources: ['package'] },
  });
}

export function useChangeStatuses() {
  return useMutation({
    mutationKey: BATCH_MUTATION_KEY,
    mutationFn: changeStatuses,
    meta: { changedResources: ['package', 'deliveryRequest'] },
  });
}

/**
 * Calls `onBatchFinished` after each batch that any screen sends successfully.
 * @param {(batch: import('../services/schema').BatchStatusInput) => void} onBatchFinished
 */
export function useBatchListener(onBatchFinished) {
  const mutationCache = useQueryClient().getMutationCache();

  useEffect(
    () =>
      mutationCache.subscribe(({ action, mutation }) => {
        if (
          action?.type === 'success' &&
          matchMutation({ mutationKey: BATCH_MUTATION_KEY }, mutation)
        ) {
          onBatchFinished(mutation.state.variables);
        }
      }),
    [mutationCache, onBatchFinished],
  );
}
