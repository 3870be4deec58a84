import { chooseFile } from '../support/device';
import { buildPdf, buildPhoto } from '../support/files';
import { createPreAlert, receivePackage, uploadInvoice } from '../support/packages';
import { createEmptyCustomer } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { fillFields, pressButton, waitForText } from './harness/steps';
import { openPackage } from './openPackage';

const defineScene = createSceneDefiner({ getAccount: createEmptyCustomer });

const openPreAlert = ({ page }) => pressButton(page, 'Add pre-alert');

defineScene('pre-alert', openPreAlert);
defineScene('pre-alert-offline', openPreAlert, { offline: true });
defineScene('pre-alert-invalid', ({ page }) => pressButton(page, 'Add pre-alert', 'Save'));
defineScene('pre-alert-file-sheet', ({ page }) => pressButton(page, 'Add pre-alert', 'Attach'));

defineScene('pre-alert-edit', async ({ page, account }) => {
  await openPackage(page, (await createPreAlert(account)).trackingNumber);
  await pressButton(page, 'Edit pre-alert');
});

async function openUpload({ page, account, staff }) {
  await openPackage(page, (await receivePackage(staff, account)).trackingNumber);
  await pressButton(page, 'Upload invoice');
}

async function openCamera(scene) {
  await openUpload(scene);
  await pressButton(scene.page, 'Take a photo');
}

async function submitPhoto(scene) {
  const { page } = scene;
  await openUpload(scene);
  await chooseFile(page.getByRole('button', { name: 'Choose from gallery' }), buildPhoto());
  await waitForText(page, 'Change');
  await fillFields(page, { Description: 'Air fryer', Value: '120' });
  await pressButton(page, 'Submit invoice');
}

defineScene('invoice', openUpload);
defineScene('invoice-offline', openUpload, { offline: true });
defineScene('invoice-camera-denied', openCamera, { cameraPermission: 'blocked' });
defineScene('invoice-uploading', submitPhoto, { hold: '/packages/*/invoice' });
defineScene('invoice-error', submitPhoto, { fail: '/packages/*/invoice' });

defineScene('invoice-too-large', async (scene) => {
  await openUpload(scene);
  const button = scene.page.getByRole('button', { name: 'Choose a PDF' });
  await chooseFile(button, buildPdf({ sizeBytes: 12e6 }));
});

defineScene('invoice-rejected', async ({ page, account, staff, capture }) => {
  const parcel = await receivePackage(staff, account);
  const invoice = await uploadInvoice(account, parcel, { description: 'Air fryer' });
  const review = { decision: 'rejected', reason: 'The total is cut off. Send the whole page.' };
  await staff.api.post(`/invoices/${invoice.id}/review`, review);
  await openPackage(page, parcel.trackingNumber);
  await capture('package');
  await pressButton(page, 'Upload invoice');
});

defineScene('document-remove-dialog', async ({ page, account, staff }) => {
  const parcel = await receivePackage(staff, account);
  const file = buildPdf({ name: 'Import permit.pdf' });
  await account.api.upload(`/packages/${parcel.id}/documents`, { file });
  await openPackage(page, parcel.trackingNumber);
  await pressButton(page, `Remove ${file.name}`);
});
