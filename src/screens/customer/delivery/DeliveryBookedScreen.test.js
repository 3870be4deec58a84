import { screen } from '@testing-library/react-native';
import { buildDelivery } from '../../../testing/builders/delivery';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { DeliveryBookedScreen } from './DeliveryBookedScreen';

const renderBooked = () =>
  renderScreen(DeliveryBookedScreen, { params: { delivery: buildDelivery() } });

test('summarizes the slot, the fee and the cancel deadline', async () => {
  await renderBooked();

  expect(await screen.findByText('Friday 15 January')).toBeOnTheScreen();
  expect(screen.getByText('J$800')).toBeOnTheScreen();
  expect(screen.getByText('You can cancel until Thu 14 Jan')).toBeOnTheScreen();
});

test('leads to the detail of the delivery', async () => {
  const { onNavigate } = await renderBooked();

  await pressButton('Track this delivery');

  expect(onNavigate).toHaveBeenCalledWith('DeliveryDetail', { deliveryRequestId: 'delivery-1' });
});
