import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { WarehouseAddressFormScreen } from './WarehouseAddressFormScreen';

const ADDRESS_PATH = '/warehouse-addresses/usa-air';

async function renderEmptyAddress() {
  const address = { id: 'usa-air', origin: 'USA', mode: 'air', lines: [], labels: [], notes: '' };
  apiMock.onPut(ADDRESS_PATH).reply(200, address);
  await renderScreen(WarehouseAddressFormScreen, {
    user: buildStaffUser({ role: 'admin' }),
    params: { address },
  });
  await screen.findByLabelText('Address line 1');
}

test.each(['{ACCOUNT}', '{ account }', '｛Account｝'])(
  'previews %s as an account number',
  async (placeholder) => {
    await renderEmptyAddress();

    fillFields({ 'Address line 2': `Unit ${placeholder}` });

    expect(await screen.findByText('Unit SJ123456')).toBeOnTheScreen();
  },
);

test('refuses an address without {ACCOUNT}', async () => {
  await renderEmptyAddress();

  fillFields({ 'Address line 2': 'Suite 4' });

  expect(await screen.findByText(/Put {ACCOUNT} in one of the lines/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save address' })).toBeDisabled();
});

test('refuses a blank line beside its field', async () => {
  await renderEmptyAddress();
  fillFields({ 'City, state, ZIP': 'Miami, FL 33166' });

  await pressButton('Save address');

  expect(screen.getByRole('alert', { name: /Fill in this line/ })).toBeOnTheScreen();
});

test('keeps each label with its line after a removal', async () => {
  await renderEmptyAddress();
  fillFields({ 'City, state, ZIP': 'Miami, FL 33166' });
  await pressButton('Remove line 2');

  await pressButton('Save address');

  expect(getRequestBodies('put', ADDRESS_PATH)).toEqual([
    {
      lines: ['{NAME}', 'Suite {ACCOUNT}', 'Miami, FL 33166'],
      labels: ['Full name', 'Address line 2', 'City, state, ZIP'],
      notes: '',
    },
  ]);
});
