import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppProviders } from '../context/AppProviders';
import { apiMock } from '../testing/apiMock';
import { buildHome } from '../testing/builders/home';
import { buildNotification, buildPush } from '../testing/builders/notification';
import { buildPage } from '../testing/builders/page';
import { buildUser } from '../testing/builders/user';
import { createFakePlatform } from '../testing/fakePlatform';
import { FakeWebSocket } from '../testing/FakeWebSocket';
import { pressControl } from '../testing/interactions';
import { storeSession } from '../testing/storeSession';
import { CustomerNavigator } from './CustomerNavigator';

const SUPPORT_REPLY = { id: 'reply', kind: 'support', packageId: null };

async function launchApp(backlog = []) {
  const platform = createFakePlatform();
  const notifications = [...backlog];
  apiMock.onGet('/notifications').reply(() => [200, buildPage(notifications)]);
  await storeSession(platform, buildUser());
  await renderAsync(
    <AppProviders platform={platform}>
      <NavigationContainer>
        <CustomerNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
  const { pushService } = platform;
  return {
    pushService,
    getShownIds: () => pushService.showNotification.mock.calls.map(([push]) => push.id),
    emitNotification(overrides) {
      notifications.unshift(buildNotification(overrides));
      FakeWebSocket.latest.emitChange('notification');
    },
  };
}

test('shows none of the notifications that existed at launch', async () => {
  const { emitNotification, getShownIds } = await launchApp([buildNotification({ id: 'old' })]);

  emitNotification({ id: 'new' });

  await waitFor(() => expect(getShownIds()).toEqual(['new']));
});

test('shows each notification once', async () => {
  const { emitNotification, getShownIds } = await launchApp();
  emitNotification({ id: 'first' });
  await waitFor(() => expect(getShownIds()).toEqual(['first']));

  emitNotification({ id: 'second' });

  await waitFor(() => expect(getShownIds()).toEqual(['first', 'second']));
});

test('does not show a silent notification', async () => {
  const { emitNotification, getShownIds } = await launchApp();

  emitNotification({ id: 'silent', silent: true });
  emitNotification({ id: 'audible' });

  await waitFor(() => expect(getShownIds()).toEqual(['audible']));
});

test.each([
  ['Home', ['reply', 'status']],
  ['Support', ['status']],
])('on the %s tab, shows the notifications %j', async (tab, expectedIds) => {
  const { emitNotification, getShownIds } = await launchApp();
  await pressControl('tab', tab);

  emitNotification(SUPPORT_REPLY);
  emitNotification({ id: 'status' });

  await waitFor(() => expect(getShownIds()).toEqual(expectedIds));
});

test('refreshes the Support badge when a push arrives', async () => {
  const { pushService } = await launchApp();
  const [receivePush] = pushService.onReceive.mock.lastCall;
  apiMock.onGet('/home').reply(200, buildHome({ unreadMessageCount: 1 }));

  await act(async () => receivePush(buildPush(SUPPORT_REPLY)));

  expect(await screen.findByRole('tab', { name: 'Support, 1 new' })).toBeOnTheScreen();
});

test('opens the thread from a support push', async () => {
  const { pushService } = await launchApp();
  const [openPush] = pushService.onOpen.mock.lastCall;

  await act(async () => openPush(buildPush(SUPPORT_REPLY)));

  expect(await screen.findByRole('tab', { name: 'Support', selected: true })).toBeOnTheScreen();
});
