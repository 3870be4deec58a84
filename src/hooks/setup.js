import { skipToken, useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { getSetupStatus } from '../services/setup';

/** The parts of the installation that are set up. `data` is undefined unless the user is an admin. */
export function useSetupStatus() {
  const { role } = useSession().user;
  return useQuery({
    queryKey: ['setupStatus', role],
    queryFn: role === 'admin' ? getSetupStatus : skipToken,
    meta: { resources: ['branch', 'warehouseAddress', 'rateCard', 'deliveryFee', 'certificate'] },
  });
}
