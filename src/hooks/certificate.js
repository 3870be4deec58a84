import { useQuery } from '@tanstack/react-query';
import { getCertificate, uploadCertificate } from '../services/certificate';
import { useUploadMutation } from './useUploadMutation';

/** `data` is null when there is no certificate. */
export function useCertificate() {
  return useQuery({
    queryKey: ['certificate'],
    queryFn: getCertificate,
    meta: { resources: ['certificate'] },
  });
}

export function useUploadCertificate() {
  return useUploadMutation({
    mutationFn: uploadCertificate,
    meta: { changedResources: ['certificate'] },
  });
}
