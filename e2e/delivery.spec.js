import { openProfileRow, pressButton } from './support/controls';
import {
  bookDelivery,
  createAddress,
  getBoardCard,
  openBoardCard,
  registerNamedCustomer,
} from './support/deliveries';
import { chooseFile } from './support/device';
import { buildPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { createReadyPackage } from './support/packages';

async function openUpcomingDelivery(page) {
  await openProfileRow(page, 'My deliveries');
  await page.getByRole('button', { name: '12 Example Avenue' }).click();
}

async function fillAddress(page) {
  await page.getByLabel('Address name').fill('Mum’s house');
  await page.getByLabel('Street or district').fill('Example District');
  await page.getByLabel('Town or community').fill('Mavis Bank');
  await page.getByLabel('Directions for the driver').fill('Yellow house opposite the school');
}

test('two ready packages booked for the next business afternoon reach the staff board', async ({
  openApp,
  staff,
}) => {
  const customer = await registerNamedCustomer();
  await createReadyPackage(staff, customer, { description: 'Air fryer' });
  await createReadyPackage(staff, customer, { description: 'School books' });
  await createAddress(customer);
  const { bookableDates } = await customer.api.get('/delivery-options');
  const page = await openApp(customer);

  await page.getByRole('button', { name: 'Schedule Delivery' }).click();
  await page.getByRole('radio', { name: 'Afternoon' }).click();
  await pressButton(page, 'Confirm delivery');

  await expect(page.getByRole('heading', { name: 'Delivery requested' })).toBeVisible();
  const { items } = await customer.api.get('/delivery-requests');
  expect(items).toMatchObject([
    { status: 'requested', slotDate: bookableDates[0], slotWindow: 'pm' },
  ]);
  await expect(await openBoardCard(await openApp(staff), customer, 'Requested')).toContainText(
    '2 packages',
  );
});

test('an address saves without a pin when location is denied', async ({ openApp, customer }) => {
  const page = await openApp(customer);
  await openProfileRow(page, 'Saved addresses');
  await pressButton(page, 'Add address');

  await pressButton(page, 'Pin my location');
  await expect(page.getByText('doesn’t have access to your location')).toBeVisible();
  await fillAddress(page);
  await pressButton(page, 'Save address');

  await expect(
    page.getByRole('button', { name: 'Yellow house opposite the school' }),
  ).toBeVisible();
  const { items } = await customer.api.get('/addresses');
  expect(items).toMatchObject([{ town: 'Mavis Bank', lat: null, lng: null }]);
});

test('a pinned address added while booking is used, and the selections stay', async ({
  openApp,
  customer,
  staff,
}) => {
  await createReadyPackage(staff, customer);
  await createAddress(customer);
  const page = await openApp(customer, { geolocation: { latitude: 18.03, longitude: -76.66 } });
  await page.getByRole('button', { name: 'Schedule Delivery' }).click();
  await page.getByRole('radio', { name: 'Afternoon' }).click();

  await pressButton(page, 'New address');
  await fillAddress(page);
  await pressButton(page, 'Pin my location');
  await expect(page.getByText('18.03000, -76.66000')).toBeVisible();
  await pressButton(page, 'Save address');
  await pressButton(page, 'Confirm delivery');

  await expect(page.getByRole('heading', { name: 'Delivery requested' })).toBeVisible();
  const { items } = await customer.api.get('/delivery-requests');
  expect(items).toMatchObject([
    { slotWindow: 'pm', address: { town: 'Mavis Bank', lat: 18.03, lng: -76.66 } },
  ]);
});

test('a customer cancels a booking before its deadline', async ({ openApp, customer, staff }) => {
  await bookDelivery(customer, [await createReadyPackage(staff, customer)]);
  const page = await openApp(customer);
  await openUpcomingDelivery(page);

  await pressButton(page, 'Cancel delivery');
  await pressButton(page, 'Yes, cancel it');

  await expect(page.getByText('This delivery was cancelled')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book again' })).toBeEnabled();
});

test('a failed delivery returns to the branch, is booked again and is delivered', async ({
  openApp,
  staff,
}) => {
  const customer = await registerNamedCustomer();
  const parcel = await createReadyPackage(staff, customer);
  await bookDelivery(customer, [parcel]);
  const customerPage = await openApp(customer);
  await openUpcomingDelivery(customerPage);
  const staffPage = await openApp(staff);
  const getCard = (status) => getBoardCard(staffPage, customer, status);

  async function dispatchRequest() {
    await pressButton(await openBoardCard(staffPage, customer, 'Requested'), 'Confirm');
    await pressButton(getCard('Confirmed'), 'Mark out for delivery');
    await pressButton(staffPage, 'Send it out');
    await expect(customerPage.getByRole('img', { name: 'Status: Out for delivery' })).toBeVisible();
  }

  await test.step('the first attempt fails', async () => {
    await dispatchRequest();
    await pressButton(getCard('Out for delivery'), 'Failed');
    await staffPage.getByRole('radio', { name: 'Nobody was home' }).click();
    await pressButton(staffPage, 'Mark as failed');
    await expect(customerPage.getByRole('button', { name: 'Book again' })).toBeDisabled();
  });

  await test.step('the customer books the returned package', async () => {
    await pressButton(getCard('Failed'), 'Back at branch');
    await pressButton(customerPage, 'Book again');
    await pressButton(customerPage, 'Confirm delivery');
    await pressButton(customerPage, 'Track this delivery');
  });

  await test.step('the second attempt succeeds', async () => {
    await dispatchRequest();
    await pressButton(getCard('Out for delivery'), 'Mark delivered');
    await staffPage.getByLabel('Received by').fill('Devon Lindo');
    await chooseFile(staffPage.getByRole('button', { name: 'Take photo' }), buildPhoto());
    await expect(staffPage.getByRole('button', { name: 'Retake' })).toBeVisible();
    await pressButton(staffPage, 'Complete delivery');
  });

  await expect(
    customerPage.getByRole('button', { name: 'View the proof of delivery' }),
  ).toBeVisible();
  expect(await customer.api.get(`/packages/${parcel.id}`)).toMatchObject({
    status: 'delivered',
    recipientName: 'Devon Lindo',
  });
});
