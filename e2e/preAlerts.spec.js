import { chooseFile } from './support/device';
import { buildPdf } from './support/files';
import { expect, test } from './support/fixtures';
import { createPreAlert, generateTrackingNumber } from './support/packages';
import { getPackageCard, getVisibleText, openPackagesTab } from './support/packageScreens';

const savePreAlert = (page) => page.getByRole('button', { name: 'Save pre-alert' }).click();

async function fillPreAlert(page, trackingNumber = generateTrackingNumber()) {
  await page.getByRole('button', { name: 'Add pre-alert' }).click();
  await page.getByRole('textbox', { name: 'Tracking number' }).fill(trackingNumber);
  await page.getByRole('textbox', { name: 'Store' }).fill('Amazon');
  await page.getByRole('textbox', { name: 'Description' }).fill('Rice cooker');
  await page.getByRole('textbox', { name: 'Value' }).fill('$45');
}

async function attachInvoice(page, file) {
  await page.getByRole('button', { name: 'Attach invoice' }).click();
  await chooseFile(page.getByRole('button', { name: 'Choose a PDF' }), file);
  await page.getByText(file.name).waitFor();
}

test('a customer adds a pre-alert with its invoice', async ({ openApp, customer }) => {
  const page = await openApp(customer);
  await fillPreAlert(page);
  await attachInvoice(page, buildPdf());

  await savePreAlert(page);

  await expect(page.getByRole('heading', { name: 'Rice cooker' })).toBeVisible();
  await expect(getVisibleText(page, 'Under review')).toBeVisible();
});

test('a refused invoice leaves the pre-alert saved', async ({ openApp, customer }) => {
  const page = await openApp(customer);
  await fillPreAlert(page);
  await attachInvoice(page, { ...buildPdf(), buffer: Buffer.from('plain text') });

  await savePreAlert(page);

  await expect(page.getByText('Pre-alert saved, but not the invoice')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upload invoice' })).toBeEnabled();
});

test('two tracking numbers on separate lines are refused', async ({ openApp, customer }) => {
  const page = await openApp(customer);
  await fillPreAlert(page, `${generateTrackingNumber()}\n${generateTrackingNumber()}`);

  await savePreAlert(page);

  await expect(page.getByRole('alert')).toContainText('two tracking numbers');
});

test('a repeated pre-alert links to the first', async ({ openApp, customer }) => {
  const { trackingNumber } = await createPreAlert(customer, { description: 'Desk lamp' });
  const page = await openApp(customer);
  await fillPreAlert(page, trackingNumber.toLowerCase());
  await savePreAlert(page);

  await page.getByRole('button', { name: 'Open the existing pre-alert' }).click();

  await expect(page.getByRole('heading', { name: 'Desk lamp' })).toBeVisible();
});

test('an edited pre-alert shows its change in the list', async ({ openApp, customer }) => {
  const { trackingNumber } = await createPreAlert(customer);
  const page = await openApp(customer);
  await openPackagesTab(page);
  await getPackageCard(page, trackingNumber).click();
  await page.getByRole('button', { name: 'Edit pre-alert' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Hiking boots');

  await savePreAlert(page);
  await page.getByRole('heading', { name: 'Hiking boots' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getPackageCard(page, trackingNumber)).toContainText('Hiking boots');
});

test('a deleted pre-alert leaves the list', async ({ openApp, customer }) => {
  const { trackingNumber } = await createPreAlert(customer);
  const page = await openApp(customer);
  await openPackagesTab(page);
  await getPackageCard(page, trackingNumber).click();

  await page.getByRole('button', { name: 'Delete pre-alert' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No packages yet.')).toBeVisible();
});
