import { registerCustomer } from '../support/accounts';
import { buildPhoto } from '../support/files';
import { createPreAlert, receivePackage, uploadInvoice } from '../support/packages';
import { LONG_NAME } from './customerData';
import { pressButton, waitForText } from './harness/steps';
import { defineRequestScenes, defineStaffScene, openSearchResult } from './staffScenes';

const openQueue = ({ page }) => pressButton(page, 'Invoices to review');
const waitForInvoice = (page) =>
  page.getByRole('button', { name: 'Approve', disabled: false }).waitFor();

defineStaffScene('staff-invoice', async ({ page, capture }) => {
  await pressButton(page, 'Invoices to review', 'Reject');
  await capture('reject-sheet');
  await pressButton(page, /^Close$/);
  await waitForInvoice(page);
});
defineStaffScene('staff-invoice-empty', openQueue, { empty: '/invoices' });
defineStaffScene('staff-invoice-offline', openQueue, { offline: true });
defineStaffScene('staff-invoice-file-error', openQueue, { fail: '/invoices/*/file' });
defineRequestScenes('staff-invoice', openQueue, '/invoices');

defineStaffScene('staff-invoice-replaced', async ({ page, staff, capture }) => {
  const customer = await registerCustomer({ fullName: LONG_NAME });
  const { trackingNumber } = await createPreAlert(customer);
  const parcel = await receivePackage(staff, null, { trackingNumber });
  await staff.api.upload(`/packages/${parcel.id}/photo`, { file: buildPhoto() });
  await uploadInvoice(customer, parcel, { file: buildPhoto() });
  await openSearchResult(page, trackingNumber);
  await pressButton(page, 'Review the invoice');
  await waitForInvoice(page);
  await capture('before');
  await uploadInvoice(customer, parcel);
  await waitForText(page, 'was replaced');
});
