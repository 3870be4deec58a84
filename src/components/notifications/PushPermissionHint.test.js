import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { usePushRegistration } from '../../hooks/push';
import { getRequestBodies } from '../../testing/apiMock';
import { createFakePlatform } from '../../testing/fakePlatform';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { PushPermissionHint } from './PushPermissionHint';

const getSavedTokens = () => getRequestBodies('put', '/me/push-token');

function HintWithRegistration() {
  usePushRegistration();
  return <PushPermissionHint />;
}

async function renderHint(status) {
  const platform = createFakePlatform();
  platform.pushService.getPermissionStatus.mockResolvedValue(status);
  await renderScreen(HintWithRegistration, { platform });
  await screen.findByRole('button');
  return platform;
}

test('does not prompt before the customer asks', async () => {
  const { pushService } = await renderHint('undetermined');

  expect(pushService.register).not.toHaveBeenCalled();
});

test('saves the token once the customer accepts the prompt', async () => {
  const { pushService } = await renderHint('undetermined');
  pushService.getPermissionStatus.mockResolvedValue('granted');

  await pressButton('Turn on notifications');

  await waitFor(() => expect(getSavedTokens()).toEqual([{ token: 'push-token' }]));
});

test('opens the system settings after a refusal', async () => {
  const { openSettings } = await renderHint('denied');

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('saves the token on return from the system settings', async () => {
  const { pushService } = await renderHint('denied');
  focusManager.setFocused(false);
  pushService.getPermissionStatus.mockResolvedValue('granted');

  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(getSavedTokens()).toEqual([{ token: 'push-token' }]));
});
