import { chooseFile } from '../support/device';
import { buildPdf } from '../support/files';
import { LONG_NAME } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { fillFields, pressButton, scrollToText } from './harness/steps';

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

const defineScene = createSceneDefiner({ getAccount: ({ admin }) => admin });
const openDeletions = ({ page }) => pressButton(page, 'Menu', /^Deletion requests/);
const openBranches = ({ page }) => pressButton(page, 'Menu', /^Branches/);
const openRates = ({ page }) => pressButton(page, 'Menu', /^Rates/);

defineScene('admin-setup', () => {}, { patch: { '/setup': NEW_SETUP } });
defineScene('admin-menu', ({ page }) => pressButton(page, 'Menu'));

defineScene('admin-deletions', async ({ page, capture }) => {
  await openDeletions({ page });
  await capture('list');
  await pressButton(page, 'Complete deletion');
});
defineScene('admin-deletions-empty', openDeletions, { empty: '/deletion-requests' });
defineScene('admin-deletions-blocked', openDeletions, {
  patch: { '/deletion-requests': { items: [BLOCKED_REQUEST] } },
});

defineScene('admin-branches', async ({ page, capture }) => {
  await openBranches({ page });
  await capture('list');
  await pressButton(page, /^Half Way Tree/);
  await page.getByRole('switch', { name: 'Active' }).click();
});
defineScene('admin-branches-empty', openBranches, { empty: '/branches' });

defineScene('admin-rates', async ({ page, capture }) => {
  await openRates({ page });
  await capture('list');
  await pressButton(page, 'Set new rates');
  await capture('form');
  await fillFields(page, { 'First lb': '-800' });
});
defineScene('admin-rates-empty', openRates, { empty: '/rate-cards/history' });
defineScene('admin-rates-loading', openRates, { hold: '/rate-cards/history' });
defineScene('admin-rates-error', openRates, { fail: '/rate-cards/history' });

defineScene(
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

defineScene('admin-certificate', async ({ page, capture }) => {
  await pressButton(page, 'Menu', /^Tax certificate/);
  await capture('form');
  await chooseFile(
    page.getByRole('button', { name: 'Choose a PDF' }),
    buildPdf({ name: 'certificate.pdf' }),
  );
});

defineScene(
  'admin-staff',
  async ({ page, capture }) => {
    await pressButton(page, 'Menu', /^Staff accounts/);
    await capture('list');
    await pressButton(page, 'Add a staff member');
  },
  { offline: true },
);
