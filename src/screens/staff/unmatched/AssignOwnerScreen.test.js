import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildCustomer } from '../../../testing/builders/customer';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser, buildUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { AssignOwnerScreen } from './AssignOwnerScreen';

const CORRECTIONS_PATH = '/packages/package-1/corrections';

function renderAssignOwner() {
  const parcel = buildPackage({ customer: buildCustomer() });
  apiMock.onGet('/packages/package-1').reply(200, parcel);
  apiMock
    .onGet('/customers')
    .reply(200, buildPage([buildUser({ id: 'user-2', fullName: 'Devon Clarke' })]));
  apiMock.onPost(CORRECTIONS_PATH).reply(200, parcel);
  return renderScreen(AssignOwnerScreen, {
    user: buildStaffUser(),
    params: { packageId: parcel.id },
  });
}

test('explains a change of owner before making it', async () => {
  await renderAssignOwner();

  await pressButton(/Devon Clarke/);

  expect(screen.getByText(/from Keisha Brown return to them/)).toBeOnTheScreen();
  expect(getRequestBodies('post', CORRECTIONS_PATH)).toEqual([]);
});

test('assigns the confirmed customer and closes', async () => {
  const { isScreenOpen } = await renderAssignOwner();
  await pressButton(/Devon Clarke/);

  await pressButton('Assign');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(getRequestBodies('post', CORRECTIONS_PATH)).toEqual([{ userId: 'user-2' }]);
});
