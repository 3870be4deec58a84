import { useMutation, useQuery } from '@tanstack/react-query';
import { listNotifications, markNotificationsRead } from '../services/notifications';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: listNotifications,
    meta: { resources: ['notification'], isPersisted: true },
  });
}

/** The first page. It is not persisted, so its first data is the server's state at launch. */
export function useLatestNotifications() {
  return useQuery({
    queryKey: ['notifications', 'latest'],
    queryFn: () => listNotifications(null),
    meta: { resources: ['notification'] },
  });
}

export function useMarkNotificationsRead() {
  return useMutation({
    mutationFn: markNotificationsRead,
    meta: { changedResources: ['notification'] },
  });
}
