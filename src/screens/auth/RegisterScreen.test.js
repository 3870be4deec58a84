import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildBranch } from '../../testing/builders/branch';
import { buildPage } from '../../testing/builders/page';
import { fillFields, pressButton, pressControl, selectOption } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { RegisterScreen } from './RegisterScreen';

async function renderCompletedForm() {
  apiMock.onGet('/branches').reply(200, buildPage([buildBranch()]));
  await renderScreen(RegisterScreen, { user: null });
  await screen.findByLabelText('Full name');
  fillFields({
    'Full name': 'Keisha Brown',
    Phone: '876-555-0142',
    'E-mail': 'keisha@example.com',
    Password: 'a long password',
  });
  await selectOption('Parish', 'St. Andrew');
  await selectOption('Pickup branch', 'branch-1');
}

test('registers an individual without a company name typed earlier', async () => {
  await renderCompletedForm();
  await pressControl('radio', 'Business');
  fillFields({ 'Company name': 'Island Threads' });
  await pressControl('radio', 'Individual');

  await pressButton('Create account');

  expect(getRequestBodies('post', '/auth/register')).toEqual([
    {
      accountType: 'individual',
      fullName: 'Keisha Brown',
      phone: '876-555-0142',
      email: 'keisha@example.com',
      password: 'a long password',
      parish: 'St. Andrew',
      defaultBranchId: 'branch-1',
    },
  ]);
});

test('requires the company name of a business', async () => {
  await renderCompletedForm();
  await pressControl('radio', 'Business');

  await pressButton('Create account');

  expect(await screen.findByText('Enter your company name.')).toBeOnTheScreen();
});

test("shows the server's message for a field", async () => {
  const fields = { email: 'This e-mail already has an account.' };
  apiMock.onPost('/auth/register').reply(422, { code: 'invalid', message: 'Invalid.', fields });
  await renderCompletedForm();

  await pressButton('Create account');

  expect(await screen.findByRole('alert', { name: fields.email })).toBeOnTheScreen();
});

test('explains that registration needs a branch', async () => {
  apiMock.onGet('/branches').reply(200, buildPage([]));

  await renderScreen(RegisterScreen, { user: null });

  expect(await screen.findByText('Registration opens soon')).toBeOnTheScreen();
});
