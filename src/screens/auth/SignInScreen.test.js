import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { fillFields, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { SignInScreen } from './SignInScreen';

const renderSignIn = () => renderScreen(SignInScreen, { user: null });

test('asks for the missing fields without a request', async () => {
  await renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter an e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('shows a refusal and keeps what was typed', async () => {
  apiMock
    .onPost('/auth/login')
    .reply(401, { code: 'invalid_credentials', message: 'Wrong password.' });
  await renderSignIn();
  fillFields({ 'E-mail': 'keisha@example.com', Password: 'mistyped' });

  await pressButton('Sign in');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('keisha@example.com');
});

test("submits from the keyboard's return key", async () => {
  await renderSignIn();
  fillFields({ 'E-mail': 'keisha@example.com', Password: 'a long password' });

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  const expectedBody = { email: 'keisha@example.com', password: 'a long password' };
  await waitFor(() => expect(getRequestBodies('post', '/auth/login')).toEqual([expectedBody]));
});

test('carries the typed e-mail to the password reset', async () => {
  const { onNavigate } = await renderSignIn();
  fillFields({ 'E-mail': 'keisha@example.com' });

  await pressButton('Forgot password?');

  expect(onNavigate).toHaveBeenCalledWith('ResetPassword', { email: 'keisha@example.com' });
});
