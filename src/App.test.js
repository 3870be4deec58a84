import { renderAsync, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { apiMock } from './testing/apiMock';
import { buildStaffUser, buildUser } from './testing/builders/user';
import { createFakePlatform } from './testing/fakePlatform';
import { fillFields, pressButton } from './testing/interactions';
import { storeSession } from './testing/storeSession';

jest.mock('expo-splash-screen');
// The tab navigator sets state from a timer, which would fire outside `act`.
jest.useFakeTimers();

async function launchApp(user) {
  const platform = createFakePlatform();
  if (user) await storeSession(platform, user);
  await renderAsync(<App platform={platform} />);
}

test('replaces the splash screen with Welcome when signed out', async () => {
  await launchApp(null);

  expect(await screen.findByRole('button', { name: 'Get my free address' })).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each([
  ['customer', buildUser(), 'Home'],
  ['staff', buildStaffUser(), 'Today'],
  ['admin', buildStaffUser({ role: 'admin' }), 'Today'],
])('opens the tabs of a stored %s session', async (_role, user, expectedTab) => {
  await launchApp(user);

  expect(await screen.findByRole('tab', { name: expectedTab, selected: true })).toBeOnTheScreen();
});

test('opens Home after signing in', async () => {
  apiMock.onPost('/auth/login').reply(200, { token: 'token', user: buildUser() });
  await launchApp(null);
  await pressButton('Sign in');
  fillFields({ 'E-mail': 'keisha@example.com', Password: 'a long password' });

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
