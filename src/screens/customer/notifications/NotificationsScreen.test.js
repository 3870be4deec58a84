import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildHome } from '../../../testing/builders/home';
import { buildNotification } from '../../../testing/builders/notification';
import { buildPage } from '../../../testing/builders/page';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { NotificationsScreen } from './NotificationsScreen';

beforeEach(() => {
  apiMock.onGet('/home').reply(200, buildHome({ unreadNotificationCount: 1 }));
  apiMock.onGet('/notifications').reply(200, buildPage([buildNotification()]));
  apiMock.onPost('/notifications/read').reply(204);
});

test('opens the package of a notification', async () => {
  const { onNavigate } = await renderScreen(NotificationsScreen);

  await pressButton(/Ready for pickup/);

  expect(onNavigate).toHaveBeenCalledWith('PackageDetail', { packageId: 'package-1' });
});

test('marks an opened notification as read', async () => {
  await renderScreen(NotificationsScreen);

  await pressButton(/^Unread/);

  expect(getRequestBodies('post', '/notifications/read')).toEqual([{ ids: ['notification-1'] }]);
});

test('marks all as read', async () => {
  await renderScreen(NotificationsScreen);

  await pressButton('Mark all as read');

  expect(getRequestBodies('post', '/notifications/read')).toEqual([{}]);
});
