import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { setApiUrl } from '../services/apiClient';
import { SessionStore } from '../services/sessionStore';
import { showInfoToast } from '../utils/toast';
import { usePlatform } from './PlatformContext';
import { SessionContext } from './SessionContext';
import { SessionSync } from './SessionSync';

const showExpiryToast = () => showInfoToast('You were signed out', 'Sign in again to continue.');

/** Renders its children once the stored session is read, and remounts them for each session. */
export function SessionProvider({ children }) {
  const platform = usePlatform();
  const [store] = useState(() => new SessionStore(platform, showExpiryToast));
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    setApiUrl(platform.apiUrl);
    store.restore();
  }, [platform.apiUrl, store]);

  const session = useMemo(() => {
    if (!state) return null;
    const { user, isNewAccount } = state;
    const { signIn, register, signOut, updateUser } = store;
    return { user, isNewAccount, signIn, register, signOut, updateUser };
  }, [state, store]);

  if (!state) return null;
  return (
    <QueryClientProvider key={state.token} client={state.queryClient}>
      {state.token && <SessionSync token={state.token} store={store} />}
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
