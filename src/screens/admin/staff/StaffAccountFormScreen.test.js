import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { StaffAccountFormScreen } from './StaffAccountFormScreen';

const ACCOUNT = { fullName: 'Andre Reid', email: 'andre@example.com', password: 'first password' };

async function renderFilledForm() {
  await renderScreen(StaffAccountFormScreen, { user: buildStaffUser({ role: 'admin' }) });
  await screen.findByLabelText('Full name');
  fillFields({
    'Full name': ACCOUNT.fullName,
    'E-mail': ACCOUNT.email,
    'First password': ACCOUNT.password,
  });
}

test('creates an account with the chosen role', async () => {
  apiMock.onPost('/staff').reply(201, buildStaffUser());
  await renderFilledForm();
  await pressControl('radio', /Admin/);

  await pressButton('Create account');

  expect(getRequestBodies('post', '/staff')).toEqual([{ ...ACCOUNT, role: 'admin' }]);
});

test('shows a duplicate e-mail beside its field', async () => {
  const message = 'This e-mail already has an account.';
  apiMock
    .onPost('/staff')
    .reply(422, { code: 'invalid_fields', message, fields: { email: message } });
  await renderFilledForm();

  await pressButton('Create account');

  expect(await screen.findByRole('alert', { name: /already has an account/ })).toBeOnTheScreen();
});
