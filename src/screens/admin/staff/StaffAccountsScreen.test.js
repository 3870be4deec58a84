import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { StaffAccountsScreen } from './StaffAccountsScreen';

const ADMIN = buildStaffUser({ id: 'admin-1', role: 'admin', fullName: 'Denise Walker' });

function renderAccounts(accounts) {
  apiMock.onGet('/staff').reply(200, buildPage(accounts));
  return renderScreen(StaffAccountsScreen, { user: ADMIN });
}

test.each([
  ['Make admin', {}, { role: 'admin' }],
  ['Change to staff', { role: 'admin' }, { role: 'staff' }],
  ['Deactivate', {}, { active: false }],
  ['Reactivate', { active: false }, { active: true }],
])('%s sends its change after a confirmation', async (action, overrides, expectedBody) => {
  const account = buildStaffUser(overrides);
  apiMock.onPatch('/staff/staff-1').reply(200, account);
  await renderAccounts([ADMIN, account]);
  await pressButton(/Marcus Grant/);

  await pressButton(action);
  await pressButton(/^Yes/);

  expect(getRequestBodies('patch', '/staff/staff-1')).toEqual([expectedBody]);
});

test('explains why the last admin cannot be deactivated', async () => {
  const message = 'This is the only admin. Make someone else an admin first.';
  apiMock.onPatch('/staff/admin-1').reply(409, { code: 'last_admin', message });
  await renderAccounts([ADMIN]);
  await pressButton(/Denise Walker/);

  await pressButton('Deactivate');
  await pressButton('Yes, deactivate');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
