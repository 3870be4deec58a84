import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { requireSession } from '../../../testing/requireSession';
import { DataDeletionScreen } from './DataDeletionScreen';

async function requestDeletion(answer) {
  await pressButton('Request deletion');
  await pressButton(answer);
}

test('signs out after the request', async () => {
  apiMock.onPost('/me/deletion-request').reply(204);
  const { platform } = await renderScreen(requireSession(DataDeletionScreen));

  await requestDeletion('Delete my account');

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
  expect(await platform.secureStorage.getItem('session')).toBeNull();
});

test('sends nothing unless the customer confirms', async () => {
  await renderScreen(DataDeletionScreen);

  await requestDeletion('Keep my account');

  expect(apiMock.history.post).toHaveLength(0);
});

test('shows the packages that block the request', async () => {
  const parcels = [buildPackage()];
  const error = { code: 'deletion_blocked', message: 'Blocked.', details: { packages: parcels } };
  apiMock.onPost('/me/deletion-request').reply(409, error);
  const { onNavigate } = await renderScreen(DataDeletionScreen);

  await requestDeletion('Delete my account');

  expect(onNavigate).toHaveBeenCalledWith('DeletionBlocked', { parcels });
});

test('cancels a pending request', async () => {
  apiMock.onDelete('/me/deletion-request').reply(204);
  await renderScreen(DataDeletionScreen, { user: buildUser({ deletionDueDate: '2027-02-03' }) });

  await pressButton('Cancel deletion');

  expect(await screen.findByText('Deletion cancelled')).toBeOnTheScreen();
});
