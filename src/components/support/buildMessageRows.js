import { formatDayHeading } from '../../utils/formatDate';

const getTime = ({ at }) => Date.parse(at);

// A message can be stored one render before it leaves the outbox.
function mergeMessages(storedMessages, outboxMessages, ownRole) {
  const storedIds = new Set(storedMessages.map(({ clientId }) => clientId));
  const unsentMessages = outboxMessages
    .filter(({ clientId }) => !storedIds.has(clientId))
    .map((message) => ({ ...message, fromRole: ownRole }));
  return [...unsentMessages, ...storedMessages].sort((a, b) => getTime(b) - getTime(a));
}

// The unread count applies only to a message that `thread` was fetched after.
function isSeen(message, thread) {
  if (!thread?.lastMessageAt || Date.parse(thread.lastMessageAt) < getTime(message)) return false;
  return (message.fromRole === 'customer' ? thread.unreadByStaff : thread.unreadByUser) === 0;
}

/**
 * @param {object} sources Both lists are newest first, as is the result.
 * @param {import('../../services/schema').Message[]} sources.storedMessages
 * @param {import('../../services/support').OutgoingMessage[]} sources.outboxMessages
 * @param {import('../../services/schema').SupportThread} [sources.thread]
 * @param {'customer' | 'staff'} sources.ownRole
 * @returns {{ message: object, isOwn: boolean, isSeen: boolean, dayHeading: string | null }[]}
 *   Only a day's first message has a `dayHeading`, and only the newest message can be `isSeen`.
 */
export function buildMessageRows({ storedMessages, outboxMessages, thread, ownRole }) {
  const messages = mergeMessages(storedMessages, outboxMessages, ownRole);
  const dayHeadings = messages.map(({ at }) => formatDayHeading(at));
  return messages.map((message, index) => {
    const isOwn = message.fromRole === ownRole;
    return {
      message,
      isOwn,
      isSeen: index === 0 && isOwn && isSeen(message, thread),
      dayHeading: dayHeadings[index] === dayHeadings[index + 1] ? null : dayHeadings[index],
    };
  });
}
