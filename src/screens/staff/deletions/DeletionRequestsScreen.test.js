import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { DeletionRequestsScreen } from './DeletionRequestsScreen';

const COMPLETION_PATH = '/deletion-requests/user-1/complete';

function renderRequest(overrides) {
  const request = {
    userId: 'user-1',
    accountNumber: 'SJ104233',
    fullName: 'Keisha Brown',
    email: 'keisha@example.com',
    requestedAt: '2027-01-04T20:00:00Z',
    dueDate: '2027-02-03',
    isOverdue: false,
    blockingPackageCount: 0,
    ...overrides,
  };
  apiMock.onGet('/deletion-requests').reply(200, buildPage([request]));
  return renderScreen(DeletionRequestsScreen, { user: buildStaffUser() });
}

test('marks an overdue request beside its due date', async () => {
  await renderRequest({ isOverdue: true });

  expect(await screen.findByText('Wed 3 Feb')).toBeOnTheScreen();
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('offers no completion for a blocked request', async () => {
  await renderRequest({ blockingPackageCount: 2 });

  expect(await screen.findByText('Blocked by 2 packages')).toBeOnTheScreen();
  expect(screen.queryByText('Complete deletion')).not.toBeOnTheScreen();
});

test('erases nothing when the confirmation is cancelled', async () => {
  await renderRequest();

  await pressButton('Complete deletion');
  await pressButton('Cancel');

  expect(getRequestBodies('post', COMPLETION_PATH)).toHaveLength(0);
});

test('removes a request from the list after its completion', async () => {
  await renderRequest();
  await pressButton('Complete deletion');
  apiMock.onPost(COMPLETION_PATH).reply(204);
  apiMock.onGet('/deletion-requests').reply(200, buildPage([]));

  await pressButton('Erase permanently');

  expect(await screen.findByText('No deletion requests')).toBeOnTheScreen();
});
