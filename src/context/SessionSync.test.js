import { act, screen } from '@testing-library/react-native';
import { Text } from '../components/base/Text';
import { apiMock } from '../testing/apiMock';
import { buildUser } from '../testing/builders/user';
import { FakeWebSocket } from '../testing/FakeWebSocket';
import { setOnline } from '../testing/queryEnvironment';
import { renderScreen } from '../testing/renderScreen';
import { useSession } from './SessionContext';

function NameScreen() {
  return <Text>{useSession().user?.fullName}</Text>;
}

test('refreshes the user when the socket reports a change', async () => {
  await renderScreen(NameScreen);
  apiMock.onGet('/me').reply(200, buildUser({ fullName: 'Keisha Campbell' }));

  FakeWebSocket.latest.emitChange('user');

  expect(await screen.findByText('Keisha Campbell')).toBeOnTheScreen();
});

test('signs out and says so when the socket reports a revoked session', async () => {
  await renderScreen(NameScreen);

  await act(async () => FakeWebSocket.latest.emitClose(4401));

  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  expect(screen.queryByText('Keisha Brown')).not.toBeOnTheScreen();
});

test('replaces the socket when the connection returns', async () => {
  await renderScreen(NameScreen);

  await setOnline(false);
  await setOnline(true);

  expect(FakeWebSocket.instances.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});
