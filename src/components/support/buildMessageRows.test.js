import { buildMessage, buildThread } from '../../testing/builders/support';
import { buildMessageRows } from './buildMessageRows';

function buildRows(sources) {
  return buildMessageRows({
    storedMessages: [buildMessage()],
    outboxMessages: [],
    ownRole: 'customer',
    ...sources,
  });
}

test('gives a heading to the first message of each day', () => {
  const times = ['2020-03-02T09:00', '2020-03-01T23:59', '2020-03-01T08:00'];

  const rows = buildRows({ storedMessages: times.map((at) => buildMessage({ id: at, at })) });

  expect(rows.map((row) => row.dayHeading)).toEqual(['2 Mar 2020', null, '1 Mar 2020']);
});

test('keeps a failed message before the messages that followed it', () => {
  const failedMessage = { clientId: 'failed', at: '2027-01-04T14:00:00Z', sendState: 'failed' };

  const rows = buildRows({ outboxMessages: [failedMessage] });

  expect(rows.map((row) => row.message.clientId)).toEqual(['client-message-1', 'failed']);
});

test('shows only the stored copy of a message whose request timed out', () => {
  const { clientId, at } = buildMessage();

  const rows = buildRows({ outboxMessages: [{ clientId, at, sendState: 'failed' }] });

  expect(rows.map((row) => row.message)).toEqual([buildMessage()]);
});

test.each([
  ['seen once staff have read it', {}, true],
  ['unseen while staff have not read it', { unreadByStaff: 1 }, false],
  ['unseen while the thread predates it', { lastMessageAt: '2027-01-03T15:00:00Z' }, false],
])('reports the newest message as %s', (_name, threadOverrides, expected) => {
  const [row] = buildRows({ thread: buildThread(threadOverrides) });

  expect(row.isSeen).toBe(expected);
});
