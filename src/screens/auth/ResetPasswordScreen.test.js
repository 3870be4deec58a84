import { apiMock } from '../../testing/apiMock';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

test('requests a code and opens the next step', async () => {
  const params = { email: 'keisha@example.com' };
  apiMock.onPost('/auth/reset-request', params).reply(202);
  const { onNavigate } = await renderScreen(ResetPasswordScreen, { user: null, params });

  await pressButton('Send code');

  expect(onNavigate).toHaveBeenCalledWith('NewPassword', params);
});
