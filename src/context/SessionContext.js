import { createContext, useContext } from 'react';

/** @import { LoginInput, RegistrationInput, User } from '../services/schema' */

export const SessionContext = createContext(null);

/**
 * `user` is null when signed out, and never null inside a signed-in screen.
 * @returns {{
 *   user: User | null,
 *   isNewAccount: boolean,
 *   signIn: (credentials: LoginInput) => Promise<void>,
 *   register: (registration: RegistrationInput) => Promise<void>,
 *   signOut: () => Promise<void>,
 *   updateUser: (user: User) => Promise<void>,
 * }}
 */
export function useSession() {
  return useContext(SessionContext);
}
