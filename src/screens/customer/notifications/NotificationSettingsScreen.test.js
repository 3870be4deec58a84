import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildUser } from '../../../testing/builders/user';
import { renderScreen } from '../../../testing/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

test('saves a switch at once', async () => {
  apiMock.onPatch('/me').reply(200, buildUser({ supportPushEnabled: false }));
  await renderScreen(NotificationSettingsScreen);

  await fireEventAsync(screen.getByLabelText('Support replies'), 'valueChange', false);

  expect(getRequestBodies('patch', '/me')).toEqual([{ supportPushEnabled: false }]);
});

test('restores a switch whose save failed', async () => {
  apiMock.onPatch('/me').networkError();
  await renderScreen(NotificationSettingsScreen);

  await fireEventAsync(screen.getByLabelText('Package updates'), 'valueChange', false);

  expect(await screen.findByText('Setting not saved')).toBeOnTheScreen();
  // The `checked` query option recognizes only the iOS switch.
  const valueProp = Platform.select({ ios: 'value', android: 'on' });
  await waitFor(() => expect(screen.getByLabelText('Package updates')).toHaveProp(valueProp, true));
});
