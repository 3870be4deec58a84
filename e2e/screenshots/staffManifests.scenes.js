import { registerCustomer } from '../support/accounts';
import { scanBarcode } from '../support/device';
import { createManifest } from '../support/manifests';
import {
  approveInvoice,
  generateTrackingNumber,
  receivePackage,
  uploadInvoice,
} from '../support/packages';
import { LONG_NAME } from './customerData';
import { pressButton, scrollToText, waitForText } from './harness/steps';
import { defineRequestScenes, defineStaffScene } from './staffScenes';

const openManifests = ({ page }) => pressButton(page, 'Menu', /^Manifests/);
const openManifest = ({ page }) => pressButton(page, 'Menu', /^Manifests/, 'AIR-0422');

async function openScanner({ page }) {
  await openManifest({ page });
  await pressButton(page, 'Add packages', 'Scan boxes');
}

async function openBatchForm({ page }) {
  await pressButton(page, 'Batch update', 'AIR-0421');
}

async function receiveLongTextPackage(staff) {
  const customer = await registerCustomer({ fullName: LONG_NAME });
  const trackingNumber = generateTrackingNumber().padEnd(34, '0');
  return receivePackage(staff, customer, { trackingNumber });
}

defineStaffScene('staff-manifests', async ({ page, capture }) => {
  await openManifests({ page });
  await pressButton(page, 'New manifest', 'Create manifest');
  await capture('form-invalid');
  await pressButton(page, 'Back');
});
defineStaffScene('staff-manifests-empty', openManifests, { empty: '/manifests' });
defineRequestScenes('staff-manifests', openManifests, '/manifests');

defineStaffScene('staff-manifest', async ({ page, capture }) => {
  await openManifest({ page });
  await pressButton(page, 'Edit manifest');
  await capture('form');
  await pressButton(page, 'Back', 'Export');
  await capture('export-sheet');
  await pressButton(page, /^Close$/, 'Add packages');
  await capture('add-sheet');
  await pressButton(page, 'Choose from a list');
  await waitForText(page, 'Choose packages');
  await capture('selection');
  await pressButton(page, 'Back');
});
defineStaffScene('staff-manifest-remove-dialog', async ({ page }) => {
  await openManifest({ page });
  await pressButton(page, /^Remove/);
});
defineStaffScene('staff-manifest-offline', openManifest, { offline: true });
defineStaffScene('staff-manifest-scan-denied', openScanner, { cameraPermission: 'denied' });
defineStaffScene('staff-manifest-missing', openManifest, { missing: '/manifests/*' });
defineRequestScenes('staff-manifest', openManifest, '/manifests/*');

defineStaffScene('staff-manifest-scan', async ({ page, staff, capture }) => {
  const { trackingNumber } = await receiveLongTextPackage(staff);
  const { reference } = await createManifest(staff);
  await openManifests({ page });
  await pressButton(page, reference);
  await capture('before');
  await pressButton(page, 'Add packages', 'Scan boxes');
  await scanBarcode(page, trackingNumber);
  await scanBarcode(page, generateTrackingNumber());
  await waitForText(page, '1 not added');
});

defineStaffScene('staff-manifest-dialog', async ({ page, staff, capture }) => {
  const { reference } = await createManifest(staff);
  await openManifests({ page });
  await pressButton(page, reference, 'Delete');
  await capture('delete');
  await pressButton(page, 'Cancel', 'Add packages', 'Add all waiting');
  await waitForText(page, 'Everything waiting');
});

defineStaffScene('staff-batch', ({ page }) => pressButton(page, 'Batch update'));
defineRequestScenes('staff-batch', openBatchForm, '/packages/status-options');

defineStaffScene('staff-batch-dialog', async ({ page, capture }) => {
  await openBatchForm({ page });
  await capture('before');
  await page.getByRole('radio', { name: 'On hold' }).click();
  await pressButton(page, 'Set to');
});

defineStaffScene('staff-batch-outcome', async ({ page, staff, capture }) => {
  const parcels = [await receiveLongTextPackage(staff), await receiveLongTextPackage(staff)];
  await approveInvoice(staff, await uploadInvoice(staff, parcels[0]));
  const { reference } = await createManifest(staff, parcels);
  await pressButton(page, 'Batch update', reference);
  await page.getByRole('radio', { name: 'Ready for pickup' }).click();
  await scrollToText(page, 'will be refused');
  await capture('before');
  await pressButton(page, 'Set to');
  await waitForText(page, 'Status updated');
});
