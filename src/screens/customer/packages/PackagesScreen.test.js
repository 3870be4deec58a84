import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildCounts } from '../../../testing/builders/home';
import { buildPackage } from '../../../testing/builders/package';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { getPageRequestParams, mockPackageList } from '../../../testing/packageListMock';
import { renderScreen } from '../../../testing/renderScreen';
import { scanBarcode } from '../../../testing/scanBarcode';
import { PackagesScreen } from './PackagesScreen';

jest.useFakeTimers();

const shoes = buildPackage();
const airFryer = buildPackage({ id: 'package-2', description: 'Air fryer' });

const typeSearch = (text) => fillFields({ 'Tracking number or description': text });

test('tells a customer with no packages what to do', async () => {
  mockPackageList(() => []);

  await renderScreen(PackagesScreen);

  expect(await screen.findByText('No packages yet.')).toBeOnTheScreen();
  expect(screen.getByText('Use your USA address when you shop.')).toBeOnTheScreen();
});

test('distinguishes an empty tab from an empty account', async () => {
  mockPackageList(() => [], { counts: buildCounts({ delivered: 2 }) });

  await renderScreen(PackagesScreen);

  expect(await screen.findByText('Nothing on the way')).toBeOnTheScreen();
});

test('lists the packages of the selected tab', async () => {
  const counts = buildCounts({ inTransit: 1, ready: 1 });
  mockPackageList(({ statusGroup }) => [statusGroup === 'ready' ? airFryer : shoes], { counts });
  await renderScreen(PackagesScreen);

  await pressControl('tab', 'Ready 1');

  expect(await screen.findByText('Air fryer')).toBeOnTheScreen();
  expect(screen.queryByText('Running shoes')).not.toBeOnTheScreen();
});

test('reloads the counts with the list after a failure', async () => {
  apiMock.onGet('/packages').reply(429);
  apiMock.onGet('/packages/summary').reply(429);
  await renderScreen(PackagesScreen);
  await screen.findByText('We couldn’t load this');
  mockPackageList(() => [shoes]);

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'In transit 1' })).toBeOnTheScreen();
});

test('opens on the queue in the route', async () => {
  mockPackageList(({ queue }) => [queue === 'needs_invoice' ? airFryer : shoes]);

  await renderScreen(PackagesScreen, { params: { statusGroup: 'all', queue: 'needs_invoice' } });

  expect(await screen.findByText('Air fryer')).toBeOnTheScreen();
});

test('filters by tag', async () => {
  mockPackageList(({ tag }) => [tag === 'Gift' ? airFryer : shoes], { tags: ['Gift'] });
  await renderScreen(PackagesScreen);

  await pressButton('Tag');
  await pressControl('radio', 'Gift');

  expect(await screen.findByText('Air fryer')).toBeOnTheScreen();
});

test('searches once for consecutive keystrokes', async () => {
  mockPackageList(({ q }) => [q ? airFryer : shoes]);
  await renderScreen(PackagesScreen);

  ['a', 'ai', 'air '].forEach(typeSearch);
  await screen.findByText('Air fryer');

  expect(getPageRequestParams().flatMap(({ q }) => q ?? [])).toEqual(['air']);
});

test('searches for a scanned barcode', async () => {
  mockPackageList(({ q }) => [q === 'TBA123456789012' ? airFryer : shoes]);
  const { platform } = await renderScreen(PackagesScreen);

  await pressButton('Scan barcode');
  await scanBarcode(platform, 'TBA123456789012');

  expect(await screen.findByText('Air fryer')).toBeOnTheScreen();
});

test('links to the matches under other tabs', async () => {
  mockPackageList(() => [shoes], { counts: buildCounts({ inTransit: 1, delivered: 2 }) });
  await renderScreen(PackagesScreen);
  typeSearch('shoes');

  await pressButton('2 more matches under other tabs');

  expect(screen.getByRole('tab', { name: 'All 3' })).toBeSelected();
});

test.each([
  ['TBA123456789012', 'TBA123456789012'],
  ['iPhone 15', undefined],
])('offers a pre-alert when a search for %s finds nothing', async (searchText, trackingNumber) => {
  mockPackageList(({ q }) => (q ? [] : [shoes]));
  const { onNavigate } = await renderScreen(PackagesScreen);
  typeSearch(searchText);

  await pressButton('Pre-alert this package');

  expect(onNavigate).toHaveBeenCalledWith('PreAlert', { trackingNumber });
});
