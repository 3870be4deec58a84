import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getErrorMessage } from '../services/apiError';
import { sendMessage } from '../services/support';
import { getMessagesKey, useMessages } from './support';
import { flattenPages } from './usePagedQuery';

/** @import { OutgoingMessage } from '../services/support' */

const getOutboxKey = (threadId) => ['support', 'outbox', threadId];

function upsertMessage(messages, message) {
  const isSame = ({ clientId }) => clientId === message.clientId;
  if (!messages.some(isSame)) return [message, ...messages];
  return messages.map((candidate) => (isSame(candidate) ? message : candidate));
}

function addToFirstPage({ pages: [firstPage, ...otherPages], pageParams }, message) {
  const items = upsertMessage(firstPage.items, message);
  return { pages: [{ ...firstPage, items }, ...otherPages], pageParams };
}

// A request that timed out may still have been stored by the server.
function useOutboxPruning(threadId) {
  const queryClient = useQueryClient();
  const { data } = useMessages(threadId);

  useEffect(() => {
    const storedIds = new Set(flattenPages(data).map(({ clientId }) => clientId));
    queryClient.setQueryData(getOutboxKey(threadId), (outbox) =>
      outbox?.filter(({ clientId }) => !storedIds.has(clientId)),
    );
  }, [data, queryClient, threadId]);
}

/**
 * The messages of a thread that the server has not confirmed, newest first. They are kept in the
 * query cache, so that they outlast the screen and, for a customer, a restart.
 * @param {string} threadId
 * @returns {{
 *   messages: (OutgoingMessage & { sendState: 'sending' | 'failed' })[],
 *   sendMessage: (message: OutgoingMessage) => void,
 *   removeMessage: (message: OutgoingMessage) => void,
 * }} `sendMessage` also retries a failed message.
 */
export function useOutbox(threadId) {
  const queryClient = useQueryClient();
  const outboxKey = getOutboxKey(threadId);
  const { data: messages } = useQuery({
    queryKey: outboxKey,
    queryFn: () => [],
    enabled: false,
    initialData: [],
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
  useOutboxPruning(threadId);

  const updateOutbox = (update) =>
    queryClient.setQueryData(outboxKey, (outbox = []) => update(outbox));
  const saveMessage = (message) => updateOutbox((outbox) => upsertMessage(outbox, message));
  const removeMessage = (message) =>
    updateOutbox((outbox) => outbox.filter(({ clientId }) => clientId !== message.clientId));

  const { mutate } = useMutation({
    mutationKey: outboxKey,
    mutationFn: (message) => sendMessage(threadId, message),
    onMutate: saveMessage,
    onError: (error, message) => saveMessage({ ...message, errorMessage: getErrorMessage(error) }),
    onSuccess: (message) => {
      queryClient.setQueryData(
        getMessagesKey(threadId),
        (data) => data && addToFirstPage(data, message),
      );
      removeMessage(message);
    },
    meta: { changedResources: ['supportThread'] },
  });

  const sendingIds = useMutationState({
    filters: { mutationKey: outboxKey, status: 'pending' },
    select: ({ state }) => state.variables.clientId,
  });
  const addSendState = (message) => ({
    ...message,
    sendState: sendingIds.includes(message.clientId) ? 'sending' : 'failed',
  });
  return { messages: messages.map(addSendState), sendMessage: mutate, removeMessage };
}
