import { registerCustomer } from '../support/accounts';
import { receivePackage, setStatus } from '../support/packages';
import { pressButton, pressTab, scrollToText } from './harness/steps';
import { createLongTextPackage } from './staffData';
import {
  defineAdminScene,
  defineRequestScenes,
  defineStaffScene,
  openSearchResult,
} from './staffScenes';

const openPackages = ({ page }) => pressTab(page, 'Packages');
const openPackage = ({ page }) => openSearchResult(page, 'Graphics card');

defineStaffScene('staff-packages', async ({ page, capture }) => {
  await openPackages({ page });
  await pressButton(page, /^Select$/);
  await page.getByRole('checkbox').first().click();
  await capture('selecting');
  await pressButton(page, 'Scan to select');
  await capture('scanning');
  await pressButton(page, 'Cancel', /^Status$/);
  await capture('filter-sheet');
  await pressButton(page, /^Close$/);
});
defineStaffScene('staff-packages-held', ({ page }) => pressButton(page, 'held package'));
defineStaffScene('staff-packages-empty', openPackages, { empty: '/packages' });
defineStaffScene('staff-packages-offline', openPackages, { offline: true });
defineRequestScenes('staff-packages', openPackages, '/packages');

defineStaffScene('staff-package', async ({ page, capture }) => {
  await openPackage({ page });
  await capture('top');
  await pressButton(page, 'Correct details');
  await capture('correction');
  await pressButton(page, 'Back');
  await scrollToText(page, 'Warehouse photo');
});
defineStaffScene('staff-package-missing', openPackage, { missing: '/packages/*' });

defineStaffScene(
  'staff-package-long-offline',
  async ({ page, staff }) => {
    const { parcel } = await createLongTextPackage(staff);
    await openSearchResult(page, parcel.trackingNumber);
  },
  { offline: true },
);

defineAdminScene('admin-close-dialog', async ({ page, capture }) => {
  await openSearchResult(page, 'Glass vase');
  await capture('package');
  await pressButton(page, 'Close as lost');
  await capture('form');
  await pressButton(page, 'Lost in transit', 'Close package');
});

defineStaffScene('staff-package-closed', async ({ page, staff, admin }) => {
  const parcel = await receivePackage(staff, await registerCustomer());
  await staff.api.post(`/packages/${parcel.id}/corrections`, { weightLb: 4.1 });
  await setStatus(staff, parcel, 'exception', { note: 'The box is missing.' });
  await admin.api.post(`/packages/${parcel.id}/close`, { note: 'Lost in transit' });
  await openSearchResult(page, parcel.trackingNumber);
  await scrollToText(page, 'Timeline');
});
