import { registerCustomer } from '../support/accounts';
import { chooseFile, scanBarcode } from '../support/device';
import { buildPhoto } from '../support/files';
import { createPreAlert, generateTrackingNumber } from '../support/packages';
import { LONG_DESCRIPTION, LONG_NAME } from './customerData';
import { fillFields, pressButton, pressTab, scrollToText, waitForText } from './harness/steps';
import { defineRequestScenes, defineStaffScene } from './staffScenes';

const PRE_ALERTED_NUMBER = 'TBA300987654321';
const RECEIVED_NUMBER = 'TBA300701553862';

const openReceive = ({ page }) => pressTab(page, 'Receive');
const openUnmatched = ({ page }) => pressButton(page, 'Unmatched');

defineStaffScene('staff-receive', async ({ page, capture }) => {
  await openReceive({ page });
  await capture('blank');
  await scanBarcode(page, PRE_ALERTED_NUMBER);
  await waitForText(page, 'Pre-alerted by');
  await capture('offer');
  await pressButton(page, 'Use SJ');
  await fillFields(page, { Weight: '1.2' });
  await waitForText(page, 'Matches a pre-alert');
});
defineStaffScene('staff-receive-offline', openReceive, { offline: true });
defineStaffScene('staff-receive-denied', openReceive, { cameraPermission: 'blocked' });

defineStaffScene('staff-receive-route-sheet', async ({ page, capture }) => {
  await openReceive({ page });
  await pressButton(page, 'Receive and scan next');
  await capture('invalid');
  await pressButton(page, 'Origin and mode');
});

defineStaffScene('staff-receive-clear-dialog', async ({ page }) => {
  await openReceive({ page });
  await fillFields(page, { 'Tracking number': generateTrackingNumber(), Weight: '3.2' });
  await pressButton(page, 'Clear this box');
});

defineStaffScene('staff-receive-repeat', async ({ page, capture }) => {
  await openReceive({ page });
  await scanBarcode(page, RECEIVED_NUMBER);
  await fillFields(page, { 'Account number': '000001' });
  await waitForText(page, 'No customer has this number');
  await scanBarcode(page, PRE_ALERTED_NUMBER);
  await capture('second-barcode');
  await pressButton(page, 'Ignore');
});

defineStaffScene(
  'staff-receive-long',
  async ({ page, capture }) => {
    const { trackingNumber } = await createPreAlert(
      await registerCustomer({ fullName: LONG_NAME }),
      { description: LONG_DESCRIPTION, trackingNumber: generateTrackingNumber().padEnd(34, '0') },
    );
    await openReceive({ page });
    await scanBarcode(page, trackingNumber);
    await pressButton(page, 'Use SJ');
    await fillFields(page, { Weight: '3.2' });
    await chooseFile(page.getByRole('button', { name: 'Take photo' }), buildPhoto());
    await waitForText(page, 'Retake');
    await capture('form');
    await pressButton(page, 'Receive and scan next');
    await scrollToText(page, 'Photo not sent');
  },
  { fail: '/packages/*/photo' },
);

defineStaffScene('staff-unmatched', openUnmatched);
defineStaffScene('staff-unmatched-offline', openUnmatched, { offline: true });
defineStaffScene('staff-unmatched-empty', openUnmatched, { empty: '/packages' });
defineRequestScenes('staff-unmatched', openUnmatched, '/packages');

defineStaffScene('staff-assign-dialog', async ({ page, capture }) => {
  await pressButton(page, 'Unmatched', 'Find customer');
  await capture('before');
  await page.getByRole('searchbox').fill('Tanya');
  await pressButton(page, /^Tanya/);
});
