import { chooseFile } from '../support/device';
import { buildPdf } from '../support/files';
import { LONG_NAME } from './customerData';
import { fillFields, pressButton, scrollToText, waitForText } from './harness/steps';
import { defineAdminScene, defineRequestScenes } from './staffScenes';

const NEW_SETUP = { hasWarehouseAddresses: false, hasRateCards: false, hasCertificate: false };
const EMPTY_ADDRESS = { id: 'china', origin: 'CN', mode: 'air', lines: [], labels: [], notes: '' };
const BLOCKED_REQUEST = {
  userId: 'user-1',
  accountNumber: 'SJ471590',
  fullName: LONG_NAME,
  email: 'alexandria@example.com',
  requestedAt: '2026-12-01T15:00:00Z',
  dueDate: '2026-12-31',
  isOverdue: true,
  blockingPackageCount: 2,
};
const CLOSURES = [
  { date: '2040-03-06', reason: 'Stocktaking' },
  { date: '2040-07-20', reason: '' },
];
const EDITORS = [
  { name: 'deletions', title: /^Deletion requests/, apiPath: '/deletion-requests' },
  { name: 'branches', title: /^Branches/, apiPath: '/branches' },
  { name: 'rates', title: /^Rates/, apiPath: '/rate-cards/history' },
  { name: 'addresses', title: /^Warehouse addresses/, apiPath: '/warehouse-addresses' },
  { name: 'fees', title: /^Delivery fees/, apiPath: '/delivery-fees' },
  { name: 'closures', title: /^Closure dates/, apiPath: '/closure-dates' },
  { name: 'certificate', title: /^Tax certificate/, apiPath: '/certificate' },
  { name: 'staff', title: /^Staff accounts/, apiPath: '/staff' },
];

const openClosures = ({ page }) => pressButton(page, 'Menu', /^Closure dates/);
const openDeletions = ({ page }) => pressButton(page, 'Menu', /^Deletion requests/);
const openBranches = ({ page }) => pressButton(page, 'Menu', /^Branches/);
const openRates = ({ page }) => pressButton(page, 'Menu', /^Rates/);

for (const { name, title, apiPath } of EDITORS) {
  const openEditor = ({ page }) => pressButton(page, 'Menu', title);
  defineRequestScenes(`admin-${name}`, openEditor, apiPath, defineAdminScene);
}

defineAdminScene('admin-setup', () => {}, { patch: { '/setup': NEW_SETUP } });
defineAdminScene('admin-menu', ({ page }) => pressButton(page, 'Menu'));

defineAdminScene('admin-deletions', async ({ page, capture }) => {
  await openDeletions({ page });
  await capture('list');
  await pressButton(page, 'Complete deletion');
});
defineAdminScene('admin-deletions-empty', openDeletions, { empty: '/deletion-requests' });
defineAdminScene('admin-deletions-blocked', openDeletions, {
  patch: { '/deletion-requests': { items: [BLOCKED_REQUEST] } },
});

defineAdminScene('admin-branches', async ({ page, capture }) => {
  await openBranches({ page });
  await capture('list');
  await pressButton(page, /^Half Way Tree/);
  await page.getByRole('switch', { name: 'Active' }).click();
});
defineAdminScene('admin-branches-empty', openBranches, { empty: '/branches' });

defineAdminScene('admin-rates', async ({ page, capture }) => {
  await openRates({ page });
  await capture('list');
  await pressButton(page, 'Set new rates');
  await capture('form');
  await fillFields(page, { 'First lb': '-800' });
});
defineAdminScene('admin-rates-delete', async ({ page, admin, capture }) => {
  const { items } = await admin.api.get('/rate-cards');
  await admin.api.post('/rate-cards', { ...items[0], effectiveFrom: '2099-01-01' });
  await openRates({ page });
  await pressButton(page, /^From 1 Jan 2099/);
  await scrollToText(page, 'Delete scheduled rates');
  await capture('form');
  await pressButton(page, 'Delete scheduled rates');
});
defineAdminScene('admin-rates-empty', openRates, { empty: '/rate-cards/history' });

defineAdminScene('admin-addresses-saved', ({ page }) =>
  pressButton(page, 'Menu', /^Warehouse addresses/),
);
defineAdminScene(
  'admin-addresses',
  async ({ page, capture }) => {
    await pressButton(page, 'Menu', /^Warehouse addresses/);
    await capture('list');
    await pressButton(page, /^China warehouse/);
    await capture('form');
    await scrollToText(page, 'What customers see');
  },
  { patch: { '/warehouse-addresses': { items: [EMPTY_ADDRESS] } } },
);

defineAdminScene('admin-addresses-dialog', async ({ page, capture }) => {
  await pressButton(page, 'Menu', /^Warehouse addresses/, /^Florida air/, 'Edit labels');
  await capture('before');
  await pressButton(page, 'Remove line 2');
});

defineAdminScene('admin-certificate', async ({ page, capture }) => {
  await pressButton(page, 'Menu', /^Tax certificate/);
  await capture('form');
  await chooseFile(
    page.getByRole('button', { name: 'Choose a PDF' }),
    buildPdf({ name: 'certificate.pdf' }),
  );
});

defineAdminScene(
  'admin-staff',
  async ({ page, capture }) => {
    await pressButton(page, 'Menu', /^Staff accounts/);
    await capture('list');
    await pressButton(page, 'Add a staff member');
  },
  { offline: true },
);

defineAdminScene('admin-staff-dialog', async ({ page, staff, capture }) => {
  await pressButton(page, 'Menu', /^Staff accounts/, staff.user.fullName);
  await capture('before');
  await pressButton(page, 'Deactivate');
  await waitForText(page, 'Deactivate this account?');
});

defineAdminScene('admin-fees', async ({ page }) => {
  await pressButton(page, 'Menu', /^Delivery fees/);
  await fillFields(page, { Kingston: '0', Portland: '' });
});

defineAdminScene('admin-closures-empty', openClosures, { empty: '/closure-dates' });
defineAdminScene(
  'admin-closures',
  async ({ page, capture }) => {
    await openClosures({ page });
    await capture('list');
    await pressButton(page, /^Reopen/);
  },
  { patch: { '/closure-dates': { items: CLOSURES } } },
);
