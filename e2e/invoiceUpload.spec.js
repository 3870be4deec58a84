import { chooseFile } from './support/device';
import { buildPdf, buildPhoto } from './support/files';
import { test as appTest, expect } from './support/fixtures';
import { createPreAlert, receivePackage, uploadInvoice } from './support/packages';

const MEGABYTE = 1_048_576;

const test = appTest.extend({
  /** A received package that has a description and a value, and no invoice. */
  parcel: async ({ customer, staff }, provide) => {
    const { trackingNumber } = await createPreAlert(customer);
    await provide(await receivePackage(staff, customer, { trackingNumber }));
  },
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const fetchPackage = (customer, { id }) => customer.api.get(`/packages/${id}`);

async function openPackageAction(page, { trackingNumber }, buttonName) {
  await page.getByRole('tab', { name: 'Packages' }).click();
  await page.getByRole('button', { name: trackingNumber }).click();
  await getButton(page, buttonName).click();
}

async function submitPdf(page, file) {
  await chooseFile(getButton(page, 'Choose a PDF'), file);
  await getButton(page, 'Submit invoice').click();
}

test('a 2 MB PDF puts the invoice under review', async ({ openApp, customer, parcel }) => {
  const page = await openApp(customer);
  await openPackageAction(page, parcel, 'Upload invoice');

  await submitPdf(page, buildPdf({ sizeBytes: 2 * MEGABYTE }));

  await expect(getButton(page, 'Replace invoice')).toBeVisible();
  await expect(page.getByText('Under review', { exact: true }).last()).toBeVisible();
  expect(await fetchPackage(customer, parcel)).toMatchObject({
    invoiceStatus: 'submitted',
    invoice: { sizeBytes: 2 * MEGABYTE },
  });
});

test('a 12 MB file is refused with a size message', async ({ openApp, customer, parcel }) => {
  const page = await openApp(customer);
  await openPackageAction(page, parcel, 'Upload invoice');

  await chooseFile(getButton(page, 'Choose a PDF'), buildPdf({ sizeBytes: 12 * MEGABYTE }));

  await expect(page.getByText('This file is larger than 10 MB.')).toBeVisible();
});

test('a renamed text file is refused, and the previous invoice stays', async ({
  openApp,
  customer,
  parcel,
}) => {
  const { id } = await uploadInvoice(customer, parcel);
  const page = await openApp(customer);
  await openPackageAction(page, parcel, 'Replace invoice');

  await submitPdf(page, { ...buildPdf(), buffer: Buffer.from('a shopping list') });

  await expect(page.getByText(/This file isn.t a JPEG, PNG or PDF/)).toBeVisible();
  expect(await fetchPackage(customer, parcel)).toMatchObject({ invoice: { id } });
});

test('an interrupted upload can be submitted again', async ({ openApp, customer, parcel }) => {
  const page = await openApp(customer);
  await page.route('**/invoice', (route) => route.abort('connectionreset'), { times: 1 });
  await openPackageAction(page, parcel, 'Upload invoice');
  await submitPdf(page, buildPdf());
  await page.getByText('The upload was interrupted.').waitFor();

  await getButton(page, 'Submit invoice').click();

  await expect(getButton(page, 'Replace invoice')).toBeVisible();
});

test('a package without a pre-alert gets its description and value with the invoice', async ({
  openApp,
  customer,
  staff,
}) => {
  const parcel = await receivePackage(staff, customer);
  const page = await openApp(customer);
  await openPackageAction(page, parcel, 'Upload invoice');
  await page.getByRole('textbox', { name: 'Description' }).fill('Air fryer');
  await page.getByRole('textbox', { name: 'Value' }).fill('$1,250.50');

  await submitPdf(page, buildPdf());

  await expect(page.getByRole('heading', { name: 'Air fryer' })).toBeVisible();
  expect(await fetchPackage(customer, parcel)).toMatchObject({ declaredValueUsd: 1250.5 });
});

test('with the camera denied, a gallery photo is attached as a commercial document', async ({
  openApp,
  customer,
  parcel,
}) => {
  const page = await openApp(customer, { cameraPermission: 'denied' });
  await openPackageAction(page, parcel, 'Add a document');
  await getButton(page, 'Take a photo').click();
  await page.getByText('Camera access is off').waitFor();

  await chooseFile(getButton(page, 'Choose from gallery'), buildPhoto({ name: 'permit.png' }));

  await expect(getButton(page, 'View permit.jpg')).toBeVisible();
  expect(await fetchPackage(customer, parcel)).toMatchObject({ invoiceStatus: 'missing' });
});

test('staff upload an invoice for a customer', async ({ openApp, customer, staff, parcel }) => {
  const page = await openApp(staff);
  await openPackageAction(page, parcel, 'Add invoice');

  await submitPdf(page, buildPdf());

  await expect(getButton(page, 'Replace invoice')).toBeVisible();
  expect(await fetchPackage(customer, parcel)).toMatchObject({ invoiceStatus: 'submitted' });
});
