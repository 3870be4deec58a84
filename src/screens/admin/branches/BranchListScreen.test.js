import { apiMock } from '../../../testing/apiMock';
import { buildBranch } from '../../../testing/builders/branch';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { BranchListScreen } from './BranchListScreen';

test('opens an inactive branch in the editor', async () => {
  const branch = buildBranch({ active: false });
  apiMock.onGet('/branches', { params: { includeInactive: true } }).reply(200, buildPage([branch]));
  const { onNavigate } = await renderScreen(BranchListScreen, {
    user: buildStaffUser({ role: 'admin' }),
  });

  await pressButton(/Inactive/);

  expect(onNavigate).toHaveBeenCalledWith('BranchForm', { branch });
});
