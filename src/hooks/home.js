import { useQuery } from '@tanstack/react-query';
import { getHome } from '../services/home';

/** A customer's package counts, unread counts and latest status events. */
export function useHome() {
  return useQuery({
    queryKey: ['home'],
    queryFn: getHome,
    meta: {
      resources: ['package', 'deliveryRequest', 'notification', 'supportThread'],
      isPersisted: true,
    },
  });
}
