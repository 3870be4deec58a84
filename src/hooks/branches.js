import { useMutation, useQuery } from '@tanstack/react-query';
import { listAllBranches, listBranches, saveBranch } from '../services/branches';

/** The branches that are open for pickup. */
export function useBranches() {
  return useQuery({
    queryKey: ['branches'],
    queryFn: listBranches,
    // A customer learns of a deactivated branch only as a change of their default branch.
    meta: { resources: ['branch', 'user'], isPersisted: true },
  });
}

/** The active and the inactive branches. */
export function useAllBranches() {
  return useQuery({
    queryKey: ['allBranches'],
    queryFn: listAllBranches,
    meta: { resources: ['branch'] },
  });
}

export function useSaveBranch() {
  return useMutation({
    mutationFn: saveBranch,
    // Deactivation moves customers and packages to the replacement branch.
    meta: { changedResources: ['branch', 'user', 'package'] },
  });
}
