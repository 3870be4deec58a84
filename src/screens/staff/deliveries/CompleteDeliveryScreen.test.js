import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildDelivery } from '../../../testing/builders/delivery';
import { buildPickedFile } from '../../../testing/builders/pickedFile';
import { buildStaffUser } from '../../../testing/builders/user';
import { createDeferred } from '../../../testing/createDeferred';
import { createFakePlatform } from '../../../testing/fakePlatform';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { CompleteDeliveryScreen } from './CompleteDeliveryScreen';

const PATH = '/delivery-requests/delivery-1';
const DELIVER_ACTION = { action: 'deliver', recipientName: 'Keisha Brown' };

function renderCompletion() {
  let delivery = buildDelivery({ status: 'out_for_delivery' });
  apiMock.onGet(PATH).reply(() => [200, delivery]);
  apiMock.onPost(`${PATH}/actions`).reply(() => {
    delivery = buildDelivery({ status: 'delivered', completedAt: '2027-01-15T20:00:00Z' });
    return [200, delivery];
  });
  const platform = createFakePlatform();
  platform.filePicker.takePhoto.mockResolvedValue(buildPickedFile({ mimeType: 'image/jpeg' }));
  return renderScreen(CompleteDeliveryScreen, {
    user: buildStaffUser(),
    params: { deliveryRequestId: 'delivery-1' },
    platform,
  });
}

async function completeWithPhoto() {
  await pressButton('Use Keisha Brown');
  await pressButton(/Take photo/);
  await pressButton('Complete delivery');
}

test('requires the name of the recipient', async () => {
  await renderCompletion();

  await pressButton('Complete delivery');

  expect(await screen.findByText('Enter the name of the person.')).toBeOnTheScreen();
  expect(getRequestBodies('post', `${PATH}/actions`)).toEqual([]);
});

test('completes a delivery without a photo', async () => {
  const { isScreenOpen } = await renderCompletion();

  await pressButton('Use Keisha Brown');
  await pressButton('Complete delivery');

  expect(getRequestBodies('post', `${PATH}/actions`)).toEqual([DELIVER_ACTION]);
  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

test('does not complete a delivery while its photo is being encoded', async () => {
  const { platform } = await renderCompletion();
  platform.filePicker.takePhoto.mockReturnValue(createDeferred().promise);

  await completeWithPhoto();

  expect(getRequestBodies('post', `${PATH}/actions`)).toEqual([]);
});

test('keeps the delivery when the photo fails to upload', async () => {
  await renderCompletion();
  apiMock.onPost(`${PATH}/photo`).networkError();

  await completeWithPhoto();

  expect(await screen.findByText('The delivery is saved, but the photo isn’t')).toBeOnTheScreen();
  expect(getRequestBodies('post', `${PATH}/actions`)).toEqual([DELIVER_ACTION]);
});

test('repeats only the upload after it fails', async () => {
  const { isScreenOpen } = await renderCompletion();
  apiMock.onPost(`${PATH}/photo`).networkErrorOnce();
  apiMock.onPost(`${PATH}/photo`).reply(200, buildDelivery());
  await completeWithPhoto();
  await screen.findByRole('button', { name: 'Finish without it' });

  await pressButton('Upload photo');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(getRequestBodies('post', `${PATH}/actions`)).toHaveLength(1);
});
