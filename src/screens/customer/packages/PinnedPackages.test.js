import { fireEventAsync, screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { createDeferred } from '../../../testing/createDeferred';
import { setOnline } from '../../../testing/queryEnvironment';
import { renderScreen } from '../../../testing/renderScreen';
import { PinnedPackages } from './PinnedPackages';

jest.useFakeTimers();

const parcels = ['Shoes', 'Books', 'Lamp'].map((name, index) =>
  buildPackage({ id: name, description: name, pinnedOrder: index + 1 }),
);

const renderPinned = () =>
  renderScreen(() => <PinnedPackages parcels={parcels} onOpen={jest.fn()} />);
const getHandle = (name) => screen.getByRole('button', { name: `Reorder ${name}` });
const getTitles = () =>
  screen.getAllByText(/^(Shoes|Books|Lamp)$/).map(({ props }) => props.children);

function runAction(name, actionName) {
  return fireEventAsync(getHandle(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

test.each([
  ['moveUp', ['Books', 'Shoes', 'Lamp']],
  ['moveDown', ['Shoes', 'Lamp', 'Books']],
])('saves the order after the %s accessibility action', async (actionName, packageIds) => {
  apiMock.onPut('/packages/pinned-order').reply(204);
  await renderPinned();

  await runAction('Books', actionName);

  expect(getRequestBodies('put', '/packages/pinned-order')).toEqual([{ packageIds }]);
});

test('offers no move up for the first package', async () => {
  await renderPinned();

  expect(getHandle('Shoes')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

test('shows the new order before the server responds', async () => {
  apiMock.onPut('/packages/pinned-order').reply(() => createDeferred().promise);
  await renderPinned();

  await runAction('Books', 'moveUp');

  expect(getTitles()).toEqual(['Books', 'Shoes', 'Lamp']);
});

test('restores the order when the save fails', async () => {
  apiMock.onPut('/packages/pinned-order').reply(500);
  await renderPinned();

  await runAction('Books', 'moveUp');

  expect(await screen.findByText('The new order wasn’t saved')).toBeOnTheScreen();
  expect(getTitles()).toEqual(['Shoes', 'Books', 'Lamp']);
});

test('disables reordering offline, and says why', async () => {
  await renderPinned();

  await setOnline(false);

  expect(screen.getByText('Connect to reorder')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Reorder/ })).not.toBeOnTheScreen();
});
