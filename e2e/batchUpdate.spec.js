import { pressButton } from './support/controls';
import { openManifest, openStaffPackage, submitStatus } from './support/customsScreens';
import { expect, test } from './support/fixtures';
import { createManifest } from './support/manifests';
import { receivePackage, setStatus, uploadInvoice } from './support/packages';
import { getPackageCard, getVisibleText, openPackagesTab } from './support/packageScreens';

const fetchStatus = async (staff, { id }) => (await staff.api.get(`/packages/${id}`)).status;

test('a package at customs with a rejected invoice cannot become ready', async ({
  openApp,
  staff,
  customer,
}) => {
  const parcel = await receivePackage(staff, customer);
  const invoice = await uploadInvoice(customer, parcel);
  await staff.api.post(`/invoices/${invoice.id}/review`, {
    decision: 'rejected',
    reason: 'Blurry',
  });
  await setStatus(staff, parcel, 'customs');
  const page = await openApp(staff);
  await openStaffPackage(page, parcel);
  await pressButton(page, 'Update status');

  await submitStatus(page, 'Ready for pickup');

  await expect(page.getByRole('alert').getByText('Invoice not approved')).toBeVisible();
  expect(await fetchStatus(staff, parcel)).toBe('customs');
});

test('a customer sees the new status and its note without refreshing', async ({
  openApp,
  staff,
  customer,
}) => {
  const parcel = await receivePackage(staff, customer);
  const customerPage = await openApp(customer);
  await openPackagesTab(customerPage);
  await getPackageCard(customerPage, parcel.trackingNumber).click();
  const page = await openApp(staff);
  await openStaffPackage(page, parcel);
  await pressButton(page, 'Update status');
  await page.getByRole('textbox', { name: 'Note' }).fill('On the evening flight');

  await submitStatus(page, 'On the way to Jamaica');

  await expect(getVisibleText(customerPage, 'On the way to Jamaica').first()).toBeVisible();
  await expect(getVisibleText(customerPage, /^On the evening flight$/).first()).toBeVisible();
});

test('a released package resumes at its last status', async ({ openApp, staff, customer }) => {
  const parcel = await receivePackage(staff, customer);
  await setStatus(staff, parcel, 'customs');
  await setStatus(staff, parcel, 'on_hold');
  const page = await openApp(staff);
  await openStaffPackage(page, parcel);

  await pressButton(page, 'Release');
  await pressButton(page, 'Set to At customs');

  await expect(page.getByRole('heading', { name: '1 package moved' })).toBeVisible();
  expect(await fetchStatus(staff, parcel)).toBe('customs');
});

test('a manifest moves without its held package', async ({ openApp, staff, customer }) => {
  const parcel = await receivePackage(staff, customer);
  const heldParcel = await receivePackage(staff, customer);
  const manifest = await createManifest(staff, [parcel, heldParcel]);
  await setStatus(staff, heldParcel, 'on_hold');
  const page = await openApp(staff);
  await openManifest(page, manifest);
  await pressButton(page, 'Update status');

  await submitStatus(page, 'On the way to Jamaica');

  await expect(page.getByRole('alert').getByText('This package is held')).toBeVisible();
  expect(await fetchStatus(staff, parcel)).toBe('in_transit');
  expect(await fetchStatus(staff, heldParcel)).toBe('on_hold');
});

test('after a batch, the list has the new statuses and no selection', async ({
  openApp,
  staff,
  customer,
}) => {
  await receivePackage(staff, customer);
  await receivePackage(staff, customer);
  const page = await openApp(staff);
  await openPackagesTab(page);
  await page.getByRole('searchbox').fill(customer.user.accountNumber);
  await pressButton(page, 'Select');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Update 2 packages');

  await submitStatus(page, 'Arrived in Jamaica');
  await pressButton(page, 'Update and notify');
  await pressButton(page, 'Done');

  await expect(getPackageCard(page, 'Arrived in Jamaica')).toHaveCount(2);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});
