import { readPushes } from './support/device';
import { expect, test } from './support/fixtures';
import { createPreAlert, receivePackage, setStatus } from './support/packages';
import { getPackageCard, openPackagesTab } from './support/packageScreens';
import { waitForPushRegistration } from './support/push';

test('a new account sees the empty package list', async ({ openApp, customer }) => {
  const page = await openApp(customer);

  await openPackagesTab(page);

  await expect(page.getByText('No packages yet.')).toBeVisible();
  await expect(page.getByText('Use your USA address when you shop.')).toBeVisible();
});

test('a package received for SJ104233 appears live, with a push', async ({
  openApp,
  demoCustomer,
  staff,
}) => {
  const page = await openApp(demoCustomer);
  await waitForPushRegistration(page);
  await openPackagesTab(page);
  await page.getByRole('heading', { name: 'Recent' }).waitFor();

  const parcel = await receivePackage(staff, null, {
    accountNumber: 'SJ104233',
    weightLb: 3.2,
    mode: 'air',
  });

  await expect(getPackageCard(page, parcel.trackingNumber)).toContainText(
    /At Florida warehouse.*3\.2 lb/,
  );
  await expect.poll(async () => JSON.stringify(await readPushes(page))).toContain(parcel.id);
});

test('Home follows a received package live', async ({ openApp, customer, staff }) => {
  const page = await openApp(customer);
  await page.getByText('How it works').waitFor();

  await receivePackage(staff, customer);

  await expect(page.getByRole('button', { name: '1 In transit' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'At Florida warehouse' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 package needs an invoice' })).toBeVisible();
});

test('an open package follows a status change live', async ({ openApp, customer, staff }) => {
  const parcel = await receivePackage(staff, customer);
  const page = await openApp(customer);
  await page.getByRole('button', { name: 'At Florida warehouse' }).click();
  await page.getByRole('heading', { name: 'Timeline' }).waitFor();

  await setStatus(staff, parcel, 'in_transit', { note: 'On the Tuesday flight' });

  await expect(page.getByRole('listitem').first()).toContainText(
    /On the way to Jamaica.*On the Tuesday flight/,
  );
});

test('the invoice banner lists its packages, whatever was searched before', async ({
  openApp,
  customer,
  staff,
}) => {
  await Promise.all([
    receivePackage(staff, customer),
    receivePackage(staff, customer),
    createPreAlert(customer),
  ]);
  const page = await openApp(customer);
  await openPackagesTab(page);
  await page.getByRole('searchbox').fill('shoes');
  await page.getByRole('tab', { name: 'Home' }).click();

  await page.getByRole('button', { name: '2 packages need an invoice' }).click();

  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expect(getPackageCard(page, 'Invoice needed')).toHaveCount(2);
  await expect(getPackageCard(page, 'Running shoes')).toBeHidden();
});
