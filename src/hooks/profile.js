import { useMutation } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { updateProfile } from '../services/profile';

/** Saves the given profile fields and updates the session's user. */
export function useUpdateProfile() {
  const { updateUser } = useSession();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess: updateUser,
    meta: { changedResources: ['user'] },
  });
}
