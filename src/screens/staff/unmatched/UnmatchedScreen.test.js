import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildCustomer } from '../../../testing/builders/customer';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { UnmatchedScreen } from './UnmatchedScreen';

const CORRECTIONS_PATH = '/packages/package-1/corrections';
const unmatchedPackage = buildPackage({ userId: null, suggestedOwners: [buildCustomer()] });

const renderUnmatched = () => renderScreen(UnmatchedScreen, { user: buildStaffUser() });

test('assigns a suggested owner with one tap', async () => {
  apiMock.onGet('/packages').replyOnce(200, buildPage([unmatchedPackage]));
  apiMock.onGet('/packages').reply(200, buildPage([]));
  apiMock.onPost(CORRECTIONS_PATH).reply(200, buildPackage());
  await renderUnmatched();

  await pressButton('Assign to Keisha Brown');

  expect(await screen.findByText('Every package has an owner')).toBeOnTheScreen();
  expect(getRequestBodies('post', CORRECTIONS_PATH)).toEqual([{ userId: 'user-1' }]);
});

test('shows why an assignment was refused', async () => {
  apiMock.onGet('/packages').reply(200, buildPage([unmatchedPackage]));
  apiMock
    .onPost(CORRECTIONS_PATH)
    .reply(409, { code: 'closed', message: 'This package is closed.' });
  await renderUnmatched();

  await pressButton('Assign to Keisha Brown');

  expect(await screen.findByText('This package is closed.')).toBeOnTheScreen();
});
