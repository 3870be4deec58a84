import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import {
  buildBatchFailure,
  buildBatchResult,
  buildStatusOption,
} from '../../../testing/builders/batch';
import { buildManifest } from '../../../testing/builders/manifest';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { BatchUpdateScreen } from './BatchUpdateScreen';

const BATCH_PATH = '/packages/batch-status';

async function renderBatch({
  option,
  result,
  packageCount = 1,
  selection = { packageIds: ['package-1'] },
} = {}) {
  const statusOption = buildStatusOption(option);
  apiMock.onGet('/packages/package-1').reply(200, buildPackage());
  apiMock.onGet('/manifests/manifest-1').reply(200, buildManifest());
  apiMock.onPost('/packages/status-options').reply(200, { packageCount, options: [statusOption] });
  apiMock.onPost(BATCH_PATH).reply(200, buildBatchResult(result));
  const view = await renderScreen(BatchUpdateScreen, {
    user: buildStaffUser(),
    params: { ...selection, status: statusOption.status },
  });
  await screen.findByRole('radio');
  return view;
}

const submitBatch = () => pressButton(/^Set to/);

test('starts a batch from a manifest when nothing is selected', async () => {
  apiMock.onGet('/manifests').reply(200, buildPage([buildManifest()]));
  const { onNavigate } = await renderScreen(BatchUpdateScreen, { user: buildStaffUser() });

  await pressButton(/AIR-2027-01/);

  expect(onNavigate).toHaveBeenCalledWith('BatchUpdate', { manifestId: 'manifest-1' });
});

test('offers only the statuses that the server lists', async () => {
  await renderBatch({ option: { status: 'customs' } });

  expect(screen.getByRole('radio')).toHaveTextContent(/At customs/);
});

test('sends the note and the location with the status', async () => {
  await renderBatch();
  fillFields({ 'Note (optional)': 'On the evening flight', 'Location (optional)': 'Miami' });

  await submitBatch();

  expect(getRequestBodies('post', BATCH_PATH)).toMatchObject([
    {
      packageIds: ['package-1'],
      status: 'in_transit',
      note: 'On the evening flight',
      location: 'Miami',
    },
  ]);
});

test('asks before it changes several packages', async () => {
  await renderBatch({
    selection: { manifestId: 'manifest-1' },
    packageCount: 2,
    option: { eligibleCount: 2 },
  });

  await submitBatch();

  expect(
    await screen.findByText('Change 2 packages to “On the way to Jamaica”?'),
  ).toBeOnTheScreen();
  expect(getRequestBodies('post', BATCH_PATH)).toEqual([]);
});

test.each([
  [{ requiresNote: true }, 'Say why it goes back to an earlier status.'],
  [{ status: 'delivered', requiresRecipientName: true }, 'Enter the name of the person.'],
])('validates the field that the option %j requires', async (option, expectedMessage) => {
  await renderBatch({ option });

  await submitBatch();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('warns about a status that only an invoice blocks', async () => {
  await renderBatch({
    option: { status: 'ready_for_pickup', eligibleCount: 0, invoiceHoldCount: 1 },
  });

  expect(screen.getByText('1 package will be refused')).toBeOnTheScreen();
});

test('lists what moved and what was refused', async () => {
  await renderBatch({
    packageCount: 2,
    result: { updatedIds: ['package-1'], failures: [buildBatchFailure()] },
  });

  await submitBatch();

  expect(await screen.findByText('Invoice not approved')).toBeOnTheScreen();
  expect(screen.getByText('TBA2')).toBeOnTheScreen();
  expect(await screen.findByText('1Z999AA10123456784')).toBeOnTheScreen();
});

test('puts thousands of refused packages on hold with one action', async () => {
  const packageIds = Array.from({ length: 2000 }, (_, index) => `package-${index}`);
  const failures = packageIds.map((packageId) => buildBatchFailure({ packageId }));
  const { onNavigate } = await renderBatch({ packageCount: 2000, result: { failures } });
  await submitBatch();

  await pressButton('Put on hold');

  expect(onNavigate).toHaveBeenCalledWith('BatchUpdate', { packageIds, status: 'on_hold' });
});
