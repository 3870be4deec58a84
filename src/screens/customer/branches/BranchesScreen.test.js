import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildBranch } from '../../../testing/builders/branch';
import { buildPage } from '../../../testing/builders/page';
import { buildUser } from '../../../testing/builders/user';
import { pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { BranchesScreen } from './BranchesScreen';

beforeEach(() => {
  const branches = [buildBranch(), buildBranch({ id: 'branch-2', name: 'Portmore' })];
  apiMock.onGet('/branches').reply(200, buildPage(branches));
});

test('makes the tapped branch the default', async () => {
  const changes = { defaultBranchId: 'branch-2' };
  apiMock.onPatch('/me', changes).reply(200, buildUser(changes));
  await renderScreen(BranchesScreen);
  await screen.findByRole('radio', { name: /Half Way Tree/, checked: true });
  apiMock.onGet('/me').reply(200, buildUser(changes));

  await pressControl('radio', /Portmore/);

  expect(await screen.findByRole('radio', { name: /Portmore/, checked: true })).toBeOnTheScreen();
});

test('keeps the default and shows the cause when the save fails', async () => {
  const fields = { defaultBranchId: 'This branch has closed.' };
  apiMock.onPatch('/me').reply(422, { code: 'invalid_fields', message: 'Check the form.', fields });
  await renderScreen(BranchesScreen);

  await pressControl('radio', /Portmore/);

  expect(await screen.findByText('This branch has closed.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Half Way Tree/ })).toBeChecked();
});
