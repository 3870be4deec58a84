import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildThread } from '../../../testing/builders/support';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { InboxScreen } from './InboxScreen';

function renderInbox(thread) {
  apiMock.onGet('/support-threads').reply(200, buildPage([thread]));
  return renderScreen(InboxScreen, { user: buildStaffUser() });
}

test('opens an unread thread', async () => {
  const { onNavigate } = await renderInbox(buildThread({ unreadByStaff: 2 }));

  await pressButton(/Keisha Brown.*2 unread/);

  expect(onNavigate).toHaveBeenCalledWith('SupportThread', { customerId: 'user-1' });
});

test('describes a message that is only an attachment', async () => {
  await renderInbox(buildThread({ lastMessageText: '' }));

  expect(await screen.findByText('Sent a file')).toBeOnTheScreen();
});
