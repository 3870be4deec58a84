import { screen, within } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildToday } from '../../../testing/builders/today';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { StaffMenuScreen } from './StaffMenuScreen';

function renderMenu(role, today) {
  apiMock.onGet('/today').reply(200, buildToday(today));
  return renderScreen(StaffMenuScreen, { user: buildStaffUser({ role }) });
}

test('shows the count of a queue on its row', async () => {
  await renderMenu('staff', { invoiceReviewCount: 14 });

  const row = await screen.findByRole('button', { name: /Invoice review/ });

  expect(await within(row).findByText('14')).toBeOnTheScreen();
});

test('hides the editors from staff', async () => {
  await renderMenu('staff');

  expect(await screen.findByText('marcus@example.com')).toBeOnTheScreen();
  expect(screen.queryByText('Administration')).not.toBeOnTheScreen();
});

test('opens an editor for an admin', async () => {
  const { onNavigate } = await renderMenu('admin');

  await pressButton(/Staff accounts/);

  expect(onNavigate).toHaveBeenCalledWith('StaffAccounts', undefined);
});
