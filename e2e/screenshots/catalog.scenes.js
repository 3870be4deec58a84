import { createLongTextCustomer, getDemoCustomer } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { pressButton, pressTab } from './harness/steps';

const defineScene = createSceneDefiner({ getAccount: getDemoCustomer });

const openAddresses = ({ page }) => pressTab(page, 'Addresses');

defineScene('addresses', openAddresses);
defineScene('addresses-loading', openAddresses, { hold: '/warehouse-addresses' });
defineScene('addresses-error', openAddresses, { fail: '/warehouse-addresses' });
defineScene('addresses-empty', openAddresses, { empty: '/warehouse-addresses' });
defineScene('addresses-offline', openAddresses, { offline: true });
defineScene('addresses-long-text', openAddresses, { getAccount: createLongTextCustomer });

defineScene('addresses-copied', async ({ page }) => {
  await pressTab(page, 'Addresses');
  await pressButton(page, /^Florida air/, /^China warehouse/, 'Copy China warehouse');
});

async function openCertificate({ page }) {
  await pressTab(page, 'Addresses');
  await pressButton(page, 'Tax certificate');
}

defineScene('certificate', openCertificate);
defineScene('certificate-loading', openCertificate, { hold: '/certificate' });
defineScene('certificate-error', openCertificate, { fail: '/certificate' });
defineScene('certificate-empty', openCertificate, { missing: '/certificate' });
defineScene('certificate-expired-file-error', openCertificate, {
  patch: { '/certificate': { isExpired: true, validUntil: '2025-12-31' } },
  fail: '/certificate/file',
});

defineScene('certificate-full-screen', async ({ page }) => {
  await pressTab(page, 'Addresses');
  await pressButton(page, 'Tax certificate', 'View full screen');
});

async function openBranches({ page }) {
  await pressTab(page, 'Profile');
  await pressButton(page, 'Pickup branch');
}

defineScene('branches', openBranches);
defineScene('branches-loading', openBranches, { hold: '/branches' });
defineScene('branches-error', openBranches, { fail: '/branches' });
defineScene('branches-empty', openBranches, { empty: '/branches' });
defineScene('branches-offline', openBranches, { offline: true });
