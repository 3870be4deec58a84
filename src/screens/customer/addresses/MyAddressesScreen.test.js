import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { apiMock } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { MyAddressesScreen } from './MyAddressesScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const airAddress = {
  id: 'usa-air',
  lines: ['Keisha Brown', 'Suite SJ104233 AIR'],
  labels: ['Full name', 'Address line 2'],
  notes: '',
};
const seaAddress = {
  id: 'usa-sea',
  lines: ['200 Example Port Road', 'Suite SJ104233 SEA'],
  labels: [],
  notes: 'The dock closes at 4:00 PM.',
};

function renderAddresses(addresses) {
  apiMock.onGet('/warehouse-addresses').reply(200, buildPage(addresses));
  return renderScreen(MyAddressesScreen);
}

test('copies every line of a collapsed address', async () => {
  await renderAddresses([airAddress, seaAddress]);

  await pressButton('Copy Florida sea address');

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(
    '200 Example Port Road\nSuite SJ104233 SEA',
  );
});

test('copies one line without its label', async () => {
  await renderAddresses([airAddress]);

  await pressButton(/^Copy Address line 2/);

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('Suite SJ104233 AIR');
});

test('expands an address into its lines and notes', async () => {
  await renderAddresses([airAddress, seaAddress]);

  await pressButton(/200 Example Port Road/);

  expect(screen.getByRole('button', { name: 'Copy Line 2: Suite SJ104233 SEA' })).toBeOnTheScreen();
  expect(screen.getByText('The dock closes at 4:00 PM.')).toBeOnTheScreen();
});

test('says when the company has set up no address', async () => {
  await renderAddresses([]);

  expect(await screen.findByText('Your addresses aren’t ready yet')).toBeOnTheScreen();
});
