import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { ClosePackageScreen } from './ClosePackageScreen';

const CLOSE_PATH = '/packages/package-1/close';

function renderClosing() {
  const parcel = buildPackage({ status: 'exception', mainStatus: 'customs' });
  apiMock.onGet('/packages/package-1').reply(200, parcel);
  apiMock.onPost(CLOSE_PATH).reply(200, parcel);
  return renderScreen(ClosePackageScreen, {
    user: buildStaffUser({ role: 'admin' }),
    params: { packageId: parcel.id },
  });
}

test('requires a note', async () => {
  await renderClosing();

  await pressButton('Close package');

  expect(await screen.findByText('Say what happened to the package.')).toBeOnTheScreen();
});

test('closes the package after a confirmation', async () => {
  const { isScreenOpen } = await renderClosing();
  await pressButton('Seized by customs');
  await pressButton('Close package');

  await pressButton('Close it');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(getRequestBodies('post', CLOSE_PATH)).toEqual([{ note: 'Seized by customs' }]);
});
