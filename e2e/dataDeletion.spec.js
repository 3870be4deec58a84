import { signIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { receivePackage } from './support/packages';

async function requestDeletion(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

test('a deletion request signs the customer out and reaches the admin’s list', async ({
  openApp,
  customer,
  admin,
}) => {
  const page = await openApp(customer);

  await requestDeletion(page);

  await expect(page.getByText('Deletion requested')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get my free address' })).toBeVisible();
  const { items } = await admin.api.get('/deletion-requests', { limit: 100 });
  expect(items.map(({ userId }) => userId)).toContain(customer.user.id);
});

test('a package in transit blocks the request, and is named', async ({
  openApp,
  customer,
  staff,
}) => {
  const parcel = await receivePackage(staff, customer);
  const page = await openApp(customer);

  await requestDeletion(page);

  await expect(page.getByText('1 package still with us')).toBeVisible();
  await expect(page.getByRole('button', { name: parcel.trackingNumber })).toBeVisible();
});

test('a customer who signs in again can cancel the request', async ({ openApp, customer }) => {
  await customer.api.post('/me/deletion-request');
  const returningCustomer = await signIn(customer);
  const page = await openApp(returningCustomer);

  await page.getByRole('button', { name: 'Cancel deletion' }).click();

  await expect(page.getByText('Your account will be deleted')).toBeHidden();
  expect(await returningCustomer.api.get('/me')).toMatchObject({ deletionRequestedAt: null });
});
