import { useRef } from 'react';
import { useSession } from '../../context/SessionContext';
import { useMessages, useThread } from '../../hooks/support';
import { useOutbox } from '../../hooks/useOutbox';
import { flattenPages } from '../../hooks/usePagedQuery';
import { Screen } from '../layout/Screen';
import { buildMessageRows } from './buildMessageRows';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useReadReceipt } from './useReadReceipt';

/**
 * The screen of a support thread, for the customer and for staff.
 * @param {object} props
 * @param {string} props.threadId
 * @param {React.ReactNode} props.header
 * @param {React.ReactNode} props.empty An EmptyState.
 * @param {string} [props.packageId] The package that the next message is about.
 * @param {() => void} [props.onClearPackage] Required with `packageId`.
 */
export function ThreadView({ threadId, header, empty, packageId, onClearPackage }) {
  const ownRole = useSession().user.role === 'customer' ? 'customer' : 'staff';
  const thread = useThread(threadId).data;
  const messagesQuery = useMessages(threadId);
  const outbox = useOutbox(threadId);
  const listRef = useRef(null);
  useReadReceipt(messagesQuery.isSuccess ? thread : undefined, ownRole);

  const storedMessages = flattenPages(messagesQuery.data);
  const rows = buildMessageRows({
    storedMessages,
    outboxMessages: outbox.messages,
    thread,
    ownRole,
  });

  function handleSend(message) {
    outbox.sendMessage(message);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      scroll={false}
      header={header}
      updatedAt={messagesQuery.dataUpdatedAt}
      footer={
        <Composer packageId={packageId} onClearPackage={onClearPackage} onSend={handleSend} />
      }
    >
      <MessageList ref={listRef} rows={rows} query={messagesQuery} outbox={outbox} empty={empty} />
    </Screen>
  );
}
