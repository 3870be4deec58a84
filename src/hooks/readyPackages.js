import { useMutation, useQuery } from '@tanstack/react-query';
import { collectPackages, listAllPackages } from '../services/readyPackages';
import { PACKAGE_RESOURCES } from './packageCache';

// Never cached between visits, because a form takes its initial selection from the first result.
function useAllPackages(filter) {
  return useQuery({
    queryKey: ['packages', 'all', filter],
    queryFn: () => listAllPackages(filter),
    gcTime: 0,
    meta: { resources: PACKAGE_RESOURCES },
  });
}

/** The signed-in customer's ready packages that are on no active delivery request. */
export function useBookablePackages() {
  return useAllPackages({ queue: 'bookable' });
}

/** For staff: the packages that a customer can collect. */
export function useCollectablePackages(customerId) {
  return useAllPackages({ userId: customerId, status: 'ready_for_pickup' });
}

export function useCollectPackages() {
  return useMutation({
    mutationFn: collectPackages,
    meta: { changedResources: ['package', 'deliveryRequest'] },
  });
}
