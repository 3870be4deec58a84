import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { fillFields, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

const currentPassword = 'the old password';
const newPassword = 'the new password';

async function submitPasswords() {
  fillFields({ 'Current password': currentPassword, 'New password': newPassword });
  await pressButton('Save password');
}

test('saves the password and closes', async () => {
  apiMock.onPost('/me/password').reply(204);
  const { isScreenOpen } = await renderScreen(ChangePasswordScreen);

  await submitPasswords();

  expect(getRequestBodies('post', '/me/password')).toEqual([{ currentPassword, newPassword }]);
  expect(isScreenOpen()).toBe(false);
});

test('keeps the new password when the current one is wrong', async () => {
  const message = 'That isn’t your current password.';
  const error = { code: 'wrong_password', message, fields: { currentPassword: message } };
  apiMock.onPost('/me/password').reply(403, error);
  await renderScreen(ChangePasswordScreen);

  await submitPasswords();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(newPassword);
});
