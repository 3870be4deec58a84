import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createStaffAccount,
  listStaffAccounts,
  updateStaffAccess,
} from '../services/staffAccounts';

export function useStaffAccounts() {
  return useQuery({
    queryKey: ['staffAccounts'],
    queryFn: listStaffAccounts,
    meta: { resources: ['user'] },
  });
}

export function useCreateStaffAccount() {
  return useMutation({ mutationFn: createStaffAccount, meta: { changedResources: ['user'] } });
}

export function useUpdateStaffAccess() {
  return useMutation({ mutationFn: updateStaffAccess, meta: { changedResources: ['user'] } });
}
