import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildDelivery } from '../../../testing/builders/delivery';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { DeliveryReasonScreen } from './DeliveryReasonScreen';

const PATH = '/delivery-requests/delivery-1';

function renderReason(action) {
  apiMock.onGet(PATH).reply(200, buildDelivery());
  apiMock.onPost(`${PATH}/actions`).reply(200, buildDelivery());
  return renderScreen(DeliveryReasonScreen, {
    user: buildStaffUser(),
    params: { deliveryRequestId: 'delivery-1', action },
  });
}

test('sends the reason of a failure with its note', async () => {
  await renderReason('fail');
  await pressControl('radio', 'Nobody was home');
  fillFields({ Note: 'Called twice' });

  await pressButton('Mark as failed');

  expect(getRequestBodies('post', `${PATH}/actions`)).toEqual([
    { action: 'fail', reason: 'Nobody was home. Called twice' },
  ]);
});

test('requires a note for a reason that is not listed', async () => {
  await renderReason('cancel');
  await pressControl('radio', 'Another reason');

  await pressButton('Cancel this delivery');

  expect(await screen.findByText('Say what happened.')).toBeOnTheScreen();
  expect(getRequestBodies('post', `${PATH}/actions`)).toEqual([]);
});
