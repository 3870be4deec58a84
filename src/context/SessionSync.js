import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { getCurrentUser } from '../services/auth';
import { invalidateResources } from '../services/queryClient';
import { openSocket } from '../services/socket';

/**
 * Keeps the signed-in user and the query cache up to date with the server.
 * @param {{ token: string, store: import('../services/sessionStore').SessionStore }} props
 */
export function SessionSync({ token, store }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useQuery({
    queryKey: ['currentUser'],
    queryFn: async () => {
      const user = await getCurrentUser();
      await store.updateUser(user);
      return user;
    },
    meta: { resources: ['user'] },
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    return openSocket({
      token,
      onChange: (resources) => invalidateResources(queryClient, resources),
      onRevoked: store.expire,
    });
  }, [isOnline, queryClient, store, token]);

  return null;
}
