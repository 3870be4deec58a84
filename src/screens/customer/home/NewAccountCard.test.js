import { screen } from '@testing-library/react-native';
import { Button } from '../../../components/base/Button';
import { useSession } from '../../../context/SessionContext';
import { apiMock } from '../../../testing/apiMock';
import { buildCounts, buildHome } from '../../../testing/builders/home';
import { buildUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { HomeScreen } from './HomeScreen';

function HomeAfterRegistration() {
  const { user, register } = useSession();
  return user ? <HomeScreen /> : <Button title="Register" onPress={() => register({})} />;
}

beforeEach(() => {
  apiMock.onGet('/home').reply(200, buildHome({ counts: buildCounts() }));
});

test('welcomes a customer who has just registered', async () => {
  apiMock.onPost('/auth/register').reply(201, { token: 'token', user: buildUser() });
  await renderScreen(HomeAfterRegistration, { user: null });

  await pressButton('Register');

  await screen.findByText('How it works');
  expect(screen.getByRole('heading', { name: 'You’re ready to shop' })).toBeOnTheScreen();
});

test('omits the welcome from a restored session', async () => {
  await renderScreen(HomeScreen);

  await screen.findByText('How it works');

  expect(screen.queryByText('You’re ready to shop')).not.toBeOnTheScreen();
});
