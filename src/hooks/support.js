import { useMutation, useQuery } from '@tanstack/react-query';
import { getThread, listMessages, listThreads, markThreadRead } from '../services/support';
import { usePagedQuery } from './usePagedQuery';

export const getMessagesKey = (threadId) => ['support', 'messages', threadId];

/** The staff inbox. */
export function useThreads() {
  return usePagedQuery({
    queryKey: ['support', 'threads'],
    fetchPage: listThreads,
    meta: { resources: ['supportThread', 'user'] },
  });
}

/** @param {string} threadId The customer's user id. */
export function useThread(threadId) {
  return useQuery({
    queryKey: ['support', 'thread', threadId],
    queryFn: () => getThread(threadId),
    meta: { resources: ['supportThread', 'user'] },
  });
}

/** @param {string} threadId */
export function useMessages(threadId) {
  return usePagedQuery({
    queryKey: getMessagesKey(threadId),
    fetchPage: (cursor) => listMessages(threadId, cursor),
    meta: { resources: ['supportThread'], isPersisted: true },
  });
}

export function useMarkThreadRead() {
  return useMutation({
    mutationFn: markThreadRead,
    meta: { changedResources: ['supportThread', 'notification'] },
  });
}
