import { createPreAlert, receivePackage, setStatus } from '../support/packages';
import { createEmptyCustomer, createLongTextCustomer, getDemoCustomer } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { pressButton, scrollToText, waitForText } from './harness/steps';
import { openPackage } from './openPackage';

const defineDemoScene = createSceneDefiner({ getAccount: getDemoCustomer });
const defineScene = createSceneDefiner({ getAccount: createEmptyCustomer });

const openDemoPackage = ({ page }) => openPackage(page, 'Running shoes');

defineDemoScene('package', openDemoPackage);
defineDemoScene('package-offline', openDemoPackage, { offline: true });

// Home links to a package that no list has cached yet.
const openUncachedPackage = ({ page }) => pressButton(page, 'needs an invoice');

defineDemoScene('package-loading', openUncachedPackage, {
  empty: '/packages',
  hold: '/packages/*',
});
defineDemoScene('package-error', openUncachedPackage, { empty: '/packages', fail: '/packages/*' });

defineDemoScene('package-sections', async ({ page, capture }) => {
  await openPackage(page, 'Running shoes');
  await scrollToText(page, /^Charges$/);
  await capture('charges');
  await scrollToText(page, 'Paperwork');
});

defineDemoScene('package-tags-sheet', async ({ page }) => {
  await openPackage(page, 'Running shoes');
  await pressButton(page, 'Edit tags and note');
});

defineDemoScene('package-photo', async ({ page }) => {
  await openPackage(page, 'Running shoes');
  await pressButton(page, 'View photo');
});

defineScene('package-long-text', ({ page }) => openPackage(page, 'Stainless'), {
  getAccount: createLongTextCustomer,
});

defineScene('package-deleted', async ({ page, account, capture }) => {
  const parcel = await createPreAlert(account);
  await openPackage(page, parcel.trackingNumber);
  await capture('before');
  await pressButton(page, 'Delete pre-alert');
  await capture('dialog');
  await pressButton(page, 'Keep it');
  await account.api.delete(`/pre-alerts/${parcel.id}`);
  await waitForText(page, 'no longer here');
});

defineScene('package-closed', async ({ page, account, staff, admin, capture }) => {
  const parcel = await receivePackage(staff, account);
  await setStatus(staff, parcel, 'on_hold', { note: 'It needs an import permit.' });
  await openPackage(page, parcel.trackingNumber);
  await capture('on-hold');
  await setStatus(staff, parcel, 'exception', { note: 'The box arrived open.' });
  await waitForText(page, 'The box arrived open.');
  await capture('exception');
  await admin.api.post(`/packages/${parcel.id}/close`, { note: 'Returned to the sender.' });
  await waitForText(page, 'Returned to the sender.');
});
