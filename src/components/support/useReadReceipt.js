import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useMarkThreadRead } from '../../hooks/support';
import { useIsOnline } from '../../hooks/useIsOnline';

const getIsForeground = () => focusManager.isFocused();

/**
 * Marks the other side's messages as read while the thread is on screen.
 * @param {import('../../services/schema').SupportThread | undefined} thread
 * @param {'customer' | 'staff'} ownRole
 */
export function useReadReceipt(thread, ownRole) {
  const { mutate: markRead } = useMarkThreadRead();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, getIsForeground);
  const isOnline = useIsOnline();
  const unreadCount = ownRole === 'customer' ? thread?.unreadByUser : thread?.unreadByStaff;
  const shouldMarkRead = unreadCount > 0 && isFocused && isForeground && isOnline;

  useEffect(() => {
    if (shouldMarkRead) markRead(thread.id);
  }, [markRead, shouldMarkRead, thread]);
}
