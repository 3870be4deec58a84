import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildAddress, buildDelivery } from '../../../testing/builders/delivery';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { DeliveryBoardScreen } from './DeliveryBoardScreen';

const ACTIONS_PATH = '/delivery-requests/delivery-1/actions';
const REQUESTED = buildDelivery({ allowedActions: ['confirm', 'dispatch', 'cancel'] });

function renderBoard(deliveries, params) {
  const counts = { overdue: 1, today: deliveries.length, upcoming: 12 };
  apiMock.onGet('/delivery-board').reply(200, { ...buildPage(deliveries), counts });
  apiMock.onPost(ACTIONS_PATH).reply(200, REQUESTED);
  return renderScreen(DeliveryBoardScreen, { user: buildStaffUser(), params });
}

test('groups deliveries by window and parish', async () => {
  await renderBoard([
    buildDelivery({ id: 'first', slotWindow: 'am' }),
    buildDelivery({ id: 'second', slotWindow: 'am' }),
    buildDelivery({ id: 'third', address: buildAddress({ parish: 'Portland' }) }),
  ]);

  expect(await screen.findAllByText('Morning · St. Andrew')).toHaveLength(1);
  expect(screen.getByText('Afternoon · Portland')).toBeOnTheScreen();
});

test('adds the date to the groups of another view', async () => {
  await renderBoard([REQUESTED], { view: 'upcoming' });

  expect(await screen.findByText('Fri 15 Jan · Afternoon · St. Andrew')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Upcoming\s12/ })).toBeSelected();
});

test('offers only the actions that the server allows', async () => {
  await renderBoard([buildDelivery({ status: 'failed', allowedActions: ['return'] })]);

  expect(await screen.findByRole('button', { name: 'Back at branch' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /More actions|Mark|Confirm/ })).toBeNull();
});

test('dispatches after asking', async () => {
  await renderBoard([
    buildDelivery({ status: 'scheduled', allowedActions: ['dispatch', 'cancel'] }),
  ]);

  await pressButton('Mark out for delivery');
  await pressButton('Send it out');

  expect(getRequestBodies('post', ACTIONS_PATH)).toEqual([{ action: 'dispatch' }]);
});

test('shows why an action was refused', async () => {
  await renderBoard([REQUESTED]);
  apiMock
    .onPost(ACTIONS_PATH)
    .reply(409, { code: 'action_not_allowed', message: 'This delivery has changed.' });

  await pressButton('Confirm');

  expect(await screen.findByText('This delivery has changed.')).toBeOnTheScreen();
});

test('calls the customer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderBoard([REQUESTED]);

  await pressButton('Call Keisha Brown');

  expect(openUrl).toHaveBeenCalledWith('tel:+18765550142');
});
