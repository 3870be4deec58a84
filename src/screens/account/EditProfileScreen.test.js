import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildStaffUser, buildUser } from '../../testing/builders/user';
import { fillFields, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';

async function saveFields(textByLabel, user = buildUser()) {
  apiMock.onPatch('/me').reply(200, user);
  await renderScreen(EditProfileScreen, { user });
  fillFields(textByLabel);
  await pressButton('Save details');
}

test('saves a TRN', async () => {
  await saveFields({ 'TRN (optional)': '123-456-789' });

  expect(getRequestBodies('patch', '/me')).toMatchObject([{ trn: '123-456-789' }]);
});

test('requires the current password for a new e-mail', async () => {
  await saveFields({ 'E-mail': 'kb@example.com' });

  expect(await screen.findByText('Enter your current password.')).toBeOnTheScreen();
  expect(apiMock.history.patch).toHaveLength(0);
});

test('needs no password for the same e-mail in another letter case', async () => {
  await saveFields({ 'E-mail': ' Keisha@Example.com' });

  expect(await screen.findByText('Details saved')).toBeOnTheScreen();
});

test('sends no customer fields for staff', async () => {
  await saveFields({ 'Full name': 'Marcus A. Grant' }, buildStaffUser());

  expect(getRequestBodies('patch', '/me')).toEqual([
    { fullName: 'Marcus A. Grant', email: 'marcus@example.com', currentPassword: '' },
  ]);
});
