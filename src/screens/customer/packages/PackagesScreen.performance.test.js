import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { StatusProgress } from '../../../components/packages/StatusProgress';
import { apiMock } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { FakeWebSocket } from '../../../testing/FakeWebSocket';
import { fillFields } from '../../../testing/interactions';
import { getPageRequestParams, mockPackageList } from '../../../testing/packageListMock';
import { renderScreen } from '../../../testing/renderScreen';
import { PackagesScreen } from './PackagesScreen';

// Each render of a row renders its StatusProgress once.
jest.mock('../../../components/packages/StatusProgress', () => ({ StatusProgress: jest.fn() }));
jest.useFakeTimers();

const PACKAGE_COUNT = 3000;
const PINNED_COUNT = 2;
const PAGE_HEIGHT = 30 * 100;

let parcels;

const getRenderedIds = () => StatusProgress.mock.calls.map(([{ parcel }]) => parcel.id);
const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function emitLiveUpdate() {
  FakeWebSocket.latest.emitChange('package');
  await flushTimers();
}

async function scrollToPage(pageIndex) {
  const [scrollView] = screen.UNSAFE_getAllByType(ScrollView);
  const contentOffset = { x: 0, y: (pageIndex + 0.6) * PAGE_HEIGHT };
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset } });
  await flushTimers();
}

async function scrollThroughPages(pageCount) {
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) await scrollToPage(pageIndex);
}

beforeEach(async () => {
  parcels = Array.from({ length: PACKAGE_COUNT }, (_, index) =>
    buildPackage({ id: `package-${index}`, pinnedOrder: index < PINNED_COUNT ? index : null }),
  );
  StatusProgress.mockClear();
  mockPackageList(() => parcels);
  await renderScreen(PackagesScreen);
  await flushTimers();
  // FlashList mounts the rows below the viewport in the update after its first rows.
  await emitLiveUpdate();
});

test('mounts only the rows near the viewport of 3,000 packages', async () => {
  await scrollThroughPages(5);

  expect(screen.getAllByText('Running shoes').length).toBeLessThan(25);
});

test.each([
  ['pinned', 1],
  ['unpinned', 4],
])('re-renders one row for a live update of one %s package', async (_, index) => {
  StatusProgress.mockClear();
  parcels[index].status = 'in_transit';

  await emitLiveUpdate();

  expect(getRenderedIds()).toEqual([parcels[index].id]);
});

test('renders only the new row when a package is added', async () => {
  StatusProgress.mockClear();
  parcels.unshift(buildPackage({ id: 'new-package' }));

  await emitLiveUpdate();

  expect(getRenderedIds()).toEqual(['new-package']);
});

test('re-renders no row while the search is typed', () => {
  StatusProgress.mockClear();

  for (const text of ['s', 'sh', 'sho']) fillFields({ 'Tracking number or description': text });

  expect(getRenderedIds()).toEqual([]);
});

test('refetches only from the visible page after scrolling far', async () => {
  await scrollThroughPages(8);
  apiMock.resetHistory();

  await emitLiveUpdate();

  expect(getPageRequestParams().map(({ cursor }) => cursor)).toEqual(['210', '240']);
});

test('refetches a skipped page when it returns to view', async () => {
  await scrollThroughPages(4);
  parcels[22].description = 'Air fryer';
  await emitLiveUpdate();

  await scrollToPage(0);

  expect(await screen.findByText('Air fryer')).toBeOnTheScreen();
});

test('refetches three pages after scrolling back to the top', async () => {
  await scrollThroughPages(8);
  await scrollToPage(0);
  apiMock.resetHistory();

  await emitLiveUpdate();

  expect(getPageRequestParams().map(({ cursor }) => cursor)).toEqual([null, '30', '60']);
});
