import { useMutation } from '@tanstack/react-query';
import { completeDeletion, listDeletionRequests } from '../services/deletionRequests';
import { usePagedQuery } from './usePagedQuery';

export function useDeletionRequests() {
  return usePagedQuery({
    queryKey: ['deletionRequests'],
    fetchPage: listDeletionRequests,
    // Each request includes the count of its blocking packages.
    meta: { resources: ['deletionRequest', 'package'] },
  });
}

export function useCompleteDeletion() {
  return useMutation({
    mutationFn: completeDeletion,
    meta: { changedResources: ['deletionRequest'] },
  });
}
