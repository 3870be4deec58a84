import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser, buildUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { CustomerDetailScreen } from './CustomerDetailScreen';

async function renderCustomer(overrides) {
  apiMock.onGet('/customers/user-1').reply(200, buildUser(overrides));
  apiMock.onGet('/packages').reply(200, buildPage([buildPackage()]));
  const result = await renderScreen(CustomerDetailScreen, {
    user: buildStaffUser(),
    params: { customerId: 'user-1' },
  });
  await screen.findByText('Running shoes');
  return result;
}

test('shows the TRN and the packages', async () => {
  await renderCustomer({ trn: '123456789' });

  expect(screen.getByText('123-456-789')).toBeOnTheScreen();
  expect(screen.getByText('Running shoes')).toBeOnTheScreen();
});

test('calls the customer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderCustomer();

  await pressButton(/555-0142/);

  expect(openUrl).toHaveBeenCalledWith('tel:+18765550142');
});

test('escapes the e-mail address in the mail link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderCustomer({ email: 'keisha?subject=x@example.com' });

  await pressButton(/Send an e-mail/);

  expect(openUrl).toHaveBeenCalledWith('mailto:keisha%3Fsubject%3Dx@example.com');
});

test('starts a branch pickup for the customer', async () => {
  const { onNavigate } = await renderCustomer();

  await pressButton('Branch pickup');

  expect(onNavigate).toHaveBeenCalledWith('BranchPickup', { customerId: 'user-1' });
});
