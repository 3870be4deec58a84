import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildUser } from '../../testing/builders/user';
import { fillFields, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { NewPasswordScreen } from './NewPasswordScreen';

const email = 'keisha@example.com';
const password = 'a new password';

async function renderCompletedForm(code = '123456') {
  apiMock.onPost('/auth/reset').reply(204);
  const result = await renderScreen(NewPasswordScreen, { user: null, params: { email } });
  fillFields({ 'Six-digit code': code, 'New password': password });
  return result;
}

test('accepts a code pasted with spaces', async () => {
  await renderCompletedForm(' 123 456 ');

  await pressButton('Save and sign in');

  expect(getRequestBodies('post', '/auth/reset')).toEqual([{ email, code: '123456', password }]);
});

test('spends no attempt on an incomplete code', async () => {
  await renderCompletedForm('12345');

  await pressButton('Save and sign in');

  expect(await screen.findByText('Enter the six digits from the e-mail.')).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('signs in with the new password', async () => {
  const session = { token: 'new-token', user: buildUser() };
  apiMock.onPost('/auth/login', { email, password }).reply(200, session);
  const { platform } = await renderCompletedForm();

  await pressButton('Save and sign in');

  expect(await platform.secureStorage.getItem('session')).toContain('new-token');
});

test('returns to Sign in when only the sign-in fails', async () => {
  apiMock.onPost('/auth/login').networkError();
  const { onNavigate } = await renderCompletedForm();

  await pressButton('Save and sign in');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

test('sends a new code', async () => {
  apiMock.onPost('/auth/reset-request', { email }).reply(202);
  await renderCompletedForm();

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});
