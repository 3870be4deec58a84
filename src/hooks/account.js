import { useMutation } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { cancelDeletion, changePassword, requestDeletion } from '../services/account';
import { getErrorMessage } from '../services/apiError';
import { showErrorToast, showSuccessToast } from '../utils/toast';

export function useChangePassword() {
  return useMutation({ mutationFn: changePassword });
}

/** Requests the deletion of the customer's data, and signs out. */
export function useRequestDeletion() {
  const { signOut } = useSession();
  return useMutation({
    mutationFn: requestDeletion,
    // Not a callback of `mutate`: the revoked socket can unmount the caller before the response.
    onSuccess: async () => {
      await signOut();
      showSuccessToast('Deletion requested', 'We’ll erase your data within 30 days.');
    },
  });
}

export function useCancelDeletion() {
  const { user, updateUser } = useSession();
  return useMutation({
    mutationFn: cancelDeletion,
    onSuccess: async () => {
      await updateUser({ ...user, deletionRequestedAt: null, deletionDueDate: null });
      showSuccessToast('Deletion cancelled', 'Your account stays as it is.');
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
    meta: { changedResources: ['deletionRequest'] },
  });
}
