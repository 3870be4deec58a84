import { act, screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import {
  buildAddress,
  buildDelivery,
  buildDeliveryOptions,
} from '../../../testing/builders/delivery';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { setOnline } from '../../../testing/queryEnvironment';
import { renderScreen } from '../../../testing/renderScreen';
import { ScheduleDeliveryScreen } from './ScheduleDeliveryScreen';

const PACKAGES = [
  buildPackage({ id: 'fryer', description: 'Air fryer' }),
  buildPackage({ id: 'books', description: 'School books' }),
];

function mockFee(feeJmd) {
  apiMock
    .onGet('/delivery-options')
    .reply(({ params }) => [
      200,
      buildDeliveryOptions({ feeJmd: params.addressId ? feeJmd : null }),
    ]);
}

async function renderSchedule({
  pages = [PACKAGES],
  addresses = [buildAddress()],
  feeJmd = 800,
  params,
} = {}) {
  apiMock.onGet('/packages').reply((request) => {
    const pageIndex = Number(request.params.cursor);
    const nextCursor = pageIndex + 1 < pages.length ? String(pageIndex + 1) : null;
    return [200, buildPage(pages[pageIndex], nextCursor)];
  });
  apiMock.onGet('/addresses').reply(200, buildPage(addresses));
  apiMock.onPost('/delivery-requests').reply(201, buildDelivery());
  mockFee(feeJmd);
  return renderScreen(ScheduleDeliveryScreen, { params });
}

async function confirmBooking(feeText = 'J$800') {
  await screen.findByText(feeText);
  await pressButton('Confirm delivery');
}

const getLastBooking = () => getRequestBodies('post', '/delivery-requests').at(-1);

test('books every ready package for the chosen slot at the quoted fee', async () => {
  const { onNavigate } = await renderSchedule();
  await pressControl('radio', 'Monday 18 January');
  await pressControl('radio', 'Afternoon');

  await confirmBooking();

  expect(getLastBooking()).toEqual({
    packageIds: ['fryer', 'books'],
    addressId: 'address-1',
    slotDate: '2027-01-18',
    slotWindow: 'pm',
    feeJmd: 800,
  });
  expect(onNavigate).toHaveBeenCalledWith('DeliveryBooked', { delivery: buildDelivery() });
});

test('selects only the requested packages that are bookable', async () => {
  await renderSchedule({ params: { packageIds: ['books', 'collected'] } });

  await confirmBooking();

  expect(getLastBooking().packageIds).toEqual(['books']);
});

test('finds and leaves out one of several hundred packages', async () => {
  const packages = Array.from({ length: 250 }, (_, index) =>
    buildPackage({ id: `carton-${index}`, description: `Carton ${index}` }),
  );
  await renderSchedule({ pages: [0, 100, 200].map((start) => packages.slice(start, start + 100)) });
  await pressButton(/See all 250 packages/);
  fillFields({ 'Tracking number or description': 'carton 249' });
  await pressControl('checkbox', /Carton 249/);
  await pressButton('Done');

  await confirmBooking();

  expect(getLastBooking().packageIds).toEqual(packages.slice(0, 249).map(({ id }) => id));
});

test('names the cause of a refusal and keeps the selections', async () => {
  await renderSchedule();
  const message = "Air fryer isn't ready for delivery.";
  apiMock.onPost('/delivery-requests').reply(409, { code: 'not_ready', message });
  await pressControl('checkbox', /School books/);
  await pressControl('radio', 'Afternoon');

  await confirmBooking();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /School books/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Afternoon' })).toBeChecked();
});

test('books at a changed fee only after a second confirmation', async () => {
  await renderSchedule();
  await screen.findByText('J$800');
  const message = 'The delivery fee has changed to J$950. Confirm again to accept it.';
  apiMock.onPost('/delivery-requests').reply(409, { code: 'fee_changed', message });
  mockFee(950);

  await confirmBooking();
  await screen.findByText(message);
  await confirmBooking('J$950');

  expect(getRequestBodies('post', '/delivery-requests').map(({ feeJmd }) => feeJmd)).toEqual([
    800, 950,
  ]);
});

test('books a free delivery', async () => {
  await renderSchedule({ feeJmd: 0 });

  await confirmBooking('Free');

  expect(getLastBooking().feeJmd).toBe(0);
});

test('disables booking for a parish with no fee', async () => {
  await renderSchedule({ feeJmd: null });

  expect(await screen.findByText('We don’t deliver to St. Andrew yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm delivery' })).toBeDisabled();
});

test('keeps the date when the calendar returns one that is not bookable', async () => {
  const { platform } = await renderSchedule();
  await pressButton('Open calendar');

  await act(async () => screen.UNSAFE_getByType(platform.DatePicker).props.onSelect('2027-01-16'));

  expect(screen.getByText(/Sat 16 Jan isn’t available/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Friday 15 January' })).toBeChecked();
});

test('disables booking offline', async () => {
  await renderSchedule();
  await screen.findByText('J$800');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Confirm delivery' })).toBeDisabled();
  expect(screen.getByText('Connect to book a delivery.')).toBeOnTheScreen();
});

test('shows an empty state without ready packages', async () => {
  await renderSchedule({ pages: [[]] });

  expect(await screen.findByText('No packages to schedule')).toBeOnTheScreen();
});
