import { createContext, useContext } from 'react';

/** @import { User } from '../services/schema' */

export const SessionContext = createContext(null);

/**
 * `user` is null when signed out, and never null inside a signed-in screen.
 * @returns {{
 *   user: User | null,
 *   isNewAccount: boolean,
 *   signIn: (credentials: { email: string, password: string }) => Promise<void>,
 *   register: (registration: object) => Promise<void>,
 *   signOut: () => Promise<void>,
 *   updateUser: (user: User) => Promise<void>,
 * }}
 */
export function useSession() {
  return useContext(SessionContext);
}
