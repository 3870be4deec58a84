import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UIManager } from 'react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildBranch } from '../../../testing/builders/branch';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton, selectOption } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { BranchFormScreen } from './BranchFormScreen';

const BRANCH = buildBranch();
const BRANCH_PATH = `/branches/${BRANCH.id}`;

async function renderDeactivation() {
  const otherBranch = buildBranch({ id: 'branch-2', name: 'Portmore' });
  apiMock.onGet('/branches').reply(200, buildPage([BRANCH, otherBranch]));
  await renderScreen(BranchFormScreen, {
    user: buildStaffUser({ role: 'admin' }),
    params: { branch: BRANCH },
  });
  fireEvent(await screen.findByLabelText('Active'), 'valueChange', false);
  await waitFor(() => expect(screen.queryByText(/no other active branch/)).not.toBeOnTheScreen());
}

test('deactivates a branch with its replacement', async () => {
  apiMock.onPut(BRANCH_PATH).reply(200, BRANCH);
  await renderDeactivation();
  await selectOption('Replacement branch', 'branch-2');

  await pressButton('Save branch');

  expect(getRequestBodies('put', BRANCH_PATH)).toMatchObject([
    { active: false, replacementBranchId: 'branch-2' },
  ]);
});

test('shows a missing replacement beside its field', async () => {
  // Focusing Android's picker reads its native view config, which the Jest preset omits.
  UIManager.getViewManagerConfig.mockReturnValue({});
  const message = 'Choose an open branch.';
  apiMock
    .onPut(BRANCH_PATH)
    .reply(422, { code: 'invalid_fields', message, fields: { replacementBranchId: message } });
  await renderDeactivation();

  await pressButton('Save branch');

  expect(await screen.findByRole('alert', { name: /Choose an open branch/ })).toBeOnTheScreen();
});

test('asks before leaving with an unsaved change', async () => {
  await renderDeactivation();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
