import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildStaffUser } from '../../testing/builders/user';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { SetupChecklist } from './SetupChecklist';

const COMPLETE_SETUP = {
  hasBranch: true,
  hasWarehouseAddresses: true,
  hasRateCards: true,
  hasDeliveryFees: true,
  hasCertificate: true,
};

function renderChecklist(role, status) {
  apiMock.onGet('/setup').reply(200, { ...COMPLETE_SETUP, ...status });
  return renderScreen(SetupChecklist, { user: buildStaffUser({ role }) });
}

test('counts the completed steps', async () => {
  await renderChecklist('admin', { hasRateCards: false, hasCertificate: false });

  expect(await screen.findByText('3 of 5 done')).toBeOnTheScreen();
});

test('opens the editor of a step', async () => {
  const { onNavigate } = await renderChecklist('admin', { hasRateCards: false });

  await pressButton(/Rates/);

  expect(onNavigate).toHaveBeenCalledWith('RateCards', undefined);
});

test('does not request the status for staff', async () => {
  await renderChecklist('staff', { hasBranch: false });

  expect(getRequestBodies('get', '/setup')).toHaveLength(0);
});
