import { apiMock } from '../../../testing/apiMock';
import { buildBranch } from '../../../testing/builders/branch';
import { buildPage } from '../../../testing/builders/page';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { requireSession } from '../../../testing/requireSession';
import { ProfileScreen } from './ProfileScreen';

test('opens the branches from the default branch', async () => {
  apiMock.onGet('/branches').reply(200, buildPage([buildBranch()]));
  const { onNavigate } = await renderScreen(ProfileScreen);

  await pressButton(/Half Way Tree/);

  expect(onNavigate).toHaveBeenCalledWith('Branches', undefined);
});

test('signs out after asking', async () => {
  const { platform } = await renderScreen(requireSession(ProfileScreen));

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await platform.secureStorage.getItem('session')).toBeNull();
});
