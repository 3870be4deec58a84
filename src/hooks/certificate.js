import { useQuery } from '@tanstack/react-query';
import { getCertificate } from '../services/certificate';

/** `data` is null when there is no certificate. */
export function useCertificate() {
  return useQuery({
    queryKey: ['certificate'],
    queryFn: getCertificate,
    meta: { resources: ['certificate'] },
  });
}
