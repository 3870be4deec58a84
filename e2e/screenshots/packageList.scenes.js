import { createEmptyCustomer, createLongTextCustomer, getDemoCustomer } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { pressButton, pressTab, waitForText } from './harness/steps';

const defineScene = createSceneDefiner({ getAccount: getDemoCustomer });

const openPackages = ({ page }) => pressTab(page, 'Packages');

defineScene('packages', openPackages);
defineScene('packages-loading', openPackages, { hold: '/packages' });
defineScene('packages-error', openPackages, { fail: '/packages' });
defineScene('packages-empty', openPackages, { getAccount: createEmptyCustomer });
defineScene('packages-offline', openPackages, { offline: true });
defineScene('packages-delivered', ({ page }) => pressTab(page, 'Packages', 'Delivered'));
defineScene('packages-long-text', ({ page }) => pressTab(page, 'Packages', 'Ready'), {
  getAccount: createLongTextCustomer,
});

defineScene('packages-no-results', async ({ page }) => {
  await pressTab(page, 'Packages');
  await page.getByRole('searchbox').fill('1Z77777');
  await waitForText(page, 'No matching packages');
});

defineScene('packages-filter-sheet', async ({ page }) => {
  await pressTab(page, 'Packages');
  await pressButton(page, 'Origin');
});

async function openScanner({ page }) {
  await pressTab(page, 'Packages');
  await pressButton(page, 'Scan barcode');
}

defineScene('packages-scanner', openScanner);
defineScene('packages-scanner-denied', openScanner, { cameraPermission: 'blocked' });
