import { useMutation } from '@tanstack/react-query';
import { deletePreAlert, savePreAlert } from '../services/preAlerts';
import { usePackageMutation } from './packages';

export function useSavePreAlert() {
  return usePackageMutation(savePreAlert);
}

export function useDeletePreAlert() {
  return useMutation({ mutationFn: deletePreAlert, meta: { changedResources: ['package'] } });
}
