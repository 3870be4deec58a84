import { scanBarcode } from './support/device';
import { expect, test } from './support/fixtures';
import { createReadyPackage } from './support/packages';

test('staff scan a pickup pass and hand over the ticked package', async ({
  openApp,
  customer,
  staff,
}) => {
  await createReadyPackage(staff, customer, { description: 'Air fryer' });
  await createReadyPackage(staff, customer, { description: 'School books' });
  const page = await openApp(staff);
  await page.getByRole('button', { name: 'Branch pickup' }).click();

  await page.getByRole('button', { name: 'Scan pickup pass' }).click();
  await scanBarcode(page, customer.user.accountNumber);
  await expect(page.getByRole('heading', { name: customer.user.fullName })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Air fryer' }).click();
  await page.getByLabel('Collected by').fill('Devon Lindo');
  await page.getByRole('button', { name: 'Hand over 1 package' }).click();

  await expect(page.getByRole('heading', { name: '1 package handed over' })).toBeVisible();
  const { items } = await customer.api.get('/packages');
  expect(items).toMatchObject([
    { description: 'School books', status: 'ready_for_pickup' },
    { description: 'Air fryer', status: 'delivered', recipientName: 'Devon Lindo' },
  ]);
});

test('a pickup pass that was never opened online lists the ready packages offline', async ({
  openApp,
  customer,
  staff,
}) => {
  const parcel = await createReadyPackage(staff, customer, { description: 'Air fryer' });
  const page = await openApp(customer);
  await page.waitForFunction(
    (branchHours) => localStorage.getItem('queryCache')?.includes(branchHours),
    parcel.branch.hours,
  );
  await page.context().setOffline(true);

  await page.getByRole('button', { name: customer.user.accountNumber }).click();

  await expect(
    page.getByRole('img', { name: `QR code for ${customer.user.accountNumber}` }),
  ).toBeVisible();
  await expect(page.getByRole('heading', { name: `Ready at ${parcel.branch.name}` })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Air fryer' })).toBeVisible();
});
