import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildDelivery } from '../../../testing/builders/delivery';
import { buildPage } from '../../../testing/builders/page';
import { pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { MyDeliveriesScreen } from './MyDeliveriesScreen';

function renderDeliveries(deliveriesByPeriod) {
  apiMock
    .onGet('/delivery-requests')
    .reply(({ params }) => [200, buildPage(deliveriesByPeriod[params.period] ?? [])]);
  return renderScreen(MyDeliveriesScreen);
}

test('shows an upcoming delivery with its cancel deadline', async () => {
  await renderDeliveries({ upcoming: [buildDelivery({ allowedActions: ['cancel'] })] });

  expect(await screen.findByText('Fri 15 Jan · Afternoon')).toBeOnTheScreen();
  expect(screen.getByText('You can cancel until Thu 14 Jan')).toBeOnTheScreen();
});

test('lists finished deliveries under Past', async () => {
  await renderDeliveries({
    past: [buildDelivery({ status: 'delivered', recipientName: 'M. Grant' })],
  });
  await screen.findByText('No upcoming deliveries');

  await pressControl('tab', 'Past');

  expect(await screen.findByText('Received by M. Grant')).toBeOnTheScreen();
});
