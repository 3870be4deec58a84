import { pressButton, scrollToText, waitForText } from './harness/steps';
import { createLongTextPackage } from './staffData';
import { defineRequestScenes, defineStaffScene, openSearchResult } from './staffScenes';

const openToday = () => {};
const openCustomer = async ({ page }) => {
  await page.getByRole('searchbox').fill('Keisha');
  await pressButton(page, /^Keisha Brown/);
};

defineStaffScene('staff-today', openToday);
defineStaffScene('staff-today-offline', openToday, { offline: true });
defineStaffScene('staff-today-no-manifests', ({ page }) => scrollToText(page, 'New manifest'), {
  empty: '/manifests',
});
defineRequestScenes('staff-today', openToday, '/today');

defineStaffScene('staff-search', async ({ page, capture }) => {
  await page.getByRole('searchbox').fill('zzzz');
  await waitForText(page, 'Nothing found');
  await capture('empty');
  await page.getByRole('searchbox').fill('104233');
  await waitForText(page, /^Customers$/);
});
defineStaffScene('staff-scanner-denied', ({ page }) => pressButton(page, 'Scan barcode'), {
  cameraPermission: 'blocked',
});

defineStaffScene('staff-customer', openCustomer);
defineStaffScene('staff-customer-long', async ({ page, staff }) => {
  const { customer, parcel } = await createLongTextPackage(staff);
  await openSearchResult(page, parcel.trackingNumber);
  await waitForText(page, 'Timeline');
  await pressButton(page, customer.user.accountNumber);
});
defineRequestScenes('staff-customer', openCustomer, '/customers/*');

defineStaffScene('staff-menu', async ({ page, capture }) => {
  await pressButton(page, 'Menu', /^My details/);
  await capture('details');
  await pressButton(page, 'Back');
});
