import { useMutation } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { requestResetCode, resetPassword } from '../services/auth';

export function useSignIn() {
  return useMutation({ mutationFn: useSession().signIn });
}

export function useRegister() {
  return useMutation({ mutationFn: useSession().register });
}

export function useRequestResetCode() {
  return useMutation({ mutationFn: requestResetCode });
}

/** Sets the new password, then signs in with it. The result is `{ isSignedIn }`. */
export function useResetPassword() {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async ({ email, code, password }) => {
      await resetPassword({ email, code, password });
      // The code is now used, so a failed sign-in must not be reported as a failed reset.
      const [signInResult] = await Promise.allSettled([signIn({ email, password })]);
      return { isSignedIn: signInResult.status === 'fulfilled' };
    },
  });
}
