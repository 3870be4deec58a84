import { useQuery } from '@tanstack/react-query';
import { getToday } from '../services/today';

/** The counts of the work that is waiting for staff. */
export function useToday() {
  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    meta: { resources: ['package', 'deliveryRequest', 'supportThread', 'deletionRequest'] },
  });
}
