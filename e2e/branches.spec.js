import { expect, test } from './support/fixtures';
import { receivePackage } from './support/packages';

test('a tapped branch becomes the default, and a package in transit follows it', async ({
  openApp,
  customer,
  staff,
}) => {
  const parcel = await receivePackage(staff, customer);
  const page = await openApp(customer);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Pickup branch' }).click();
  const branchOption = page.getByRole('radio', { name: 'Montego Bay' });

  await branchOption.click();

  await expect(branchOption).toBeChecked();
  const { branch } = await customer.api.get(`/packages/${parcel.id}`);
  expect(branch.name).toBe('Montego Bay');
});
