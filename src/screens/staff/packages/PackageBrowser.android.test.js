import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton, pressControl } from '../../../testing/interactions';
import { pressBackButton } from '../../../testing/pressBackButton';
import { renderScreen } from '../../../testing/renderScreen';
import { StaffPackagesScreen } from './StaffPackagesScreen';

test('the back button ends selecting and keeps the screen open', async () => {
  apiMock.onGet('/packages').reply(200, buildPage([buildPackage()]));
  const { isScreenOpen } = await renderScreen(StaffPackagesScreen, { user: buildStaffUser() });
  await pressButton('Select');
  await pressControl('checkbox', /Running shoes/);

  await pressBackButton();

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  expect(isScreenOpen()).toBe(true);
});
