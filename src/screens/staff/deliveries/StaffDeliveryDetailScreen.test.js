import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildAddress, buildDelivery } from '../../../testing/builders/delivery';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { StaffDeliveryDetailScreen } from './StaffDeliveryDetailScreen';

const params = { deliveryRequestId: 'delivery-1' };

function renderDetail(overrides) {
  apiMock.onGet('/delivery-requests/delivery-1').reply(200, buildDelivery(overrides));
  return renderScreen(StaffDeliveryDetailScreen, { user: buildStaffUser(), params });
}

test('shows the directions and the coordinates', async () => {
  await renderDetail({
    address: buildAddress({ directions: 'Green gate', lat: 18.02041, lng: -76.76823 }),
  });

  expect(await screen.findByText('Green gate')).toBeOnTheScreen();
  expect(screen.getByText('18.02041, -76.76823')).toBeOnTheScreen();
});

test('offers to add a photo to a delivered request', async () => {
  const { onNavigate } = await renderDetail({
    status: 'delivered',
    completedAt: '2027-01-15T20:00:00Z',
  });

  await pressButton('Add photo');

  expect(onNavigate).toHaveBeenCalledWith('CompleteDelivery', params);
});
