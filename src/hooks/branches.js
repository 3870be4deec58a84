import { useQuery } from '@tanstack/react-query';
import { listBranches } from '../services/branches';

/** The branches that are open for pickup. */
export function useBranches() {
  return useQuery({
    queryKey: ['branches'],
    queryFn: listBranches,
    meta: { resources: ['branch'], isPersisted: true },
  });
}
