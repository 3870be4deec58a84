import { randomUUID } from 'node:crypto';
import { createAdmin, generateEmail } from './support/accounts';
import { fillFields, pressButton } from './support/controls';
import { openStaffPackage, submitStatus } from './support/customsScreens';
import { chooseFile, scanBarcode } from './support/device';
import { buildPdf } from './support/files';
import { expect, test } from './support/fixtures';
import { openPackagesTab } from './support/packageScreens';
import {
  addBranch,
  addDeliveryFee,
  addRateCards,
  addWarehouseAddresses,
  publishCertificate,
} from './support/setupScreens';

const BRANCH_NAME = 'Half Way Tree';
const TRACKING_NUMBER = '1Z999AA10123456784';

async function submitSignIn(page, { email, password }) {
  await pressButton(page, 'Sign in');
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButton(page, 'Sign in');
}

async function completeSetup(page) {
  await expect(page.getByText('0 of 5 done')).toBeVisible();
  await addBranch(page, BRANCH_NAME);
  await addWarehouseAddresses(page);
  await addRateCards(page);
  await addDeliveryFee(page);
  await expect(page.getByText('4 of 5 done')).toBeVisible();
  await publishCertificate(page);
  await expect(page.getByText('Finish setting up')).toHaveCount(0);
}

/** Resolves to the new customer's account number. */
async function submitRegistration(page) {
  await pressButton(page, 'Get my free address');
  await fillFields(page, {
    'Full name': 'Tamara Lindo',
    Phone: '876-555-0142',
    'E-mail': generateEmail(),
    Password: randomUUID(),
  });
  await page.getByLabel('Parish').selectOption('St. Andrew');
  await page.getByLabel('Pickup branch').selectOption({ label: BRANCH_NAME });
  await pressButton(page, 'Create account');
  const buttonText = await page.getByRole('button', { name: /account SJ\d{6}/ }).innerText();
  return buttonText.match(/SJ\d{6}/)[0];
}

async function submitReceipt(page, accountNumber) {
  await page.getByRole('tab', { name: 'Receive' }).click();
  await fillFields(page, {
    'Tracking number': TRACKING_NUMBER,
    'Account number': accountNumber,
    Weight: '3.2',
  });
  await pressButton(page, 'Receive and scan next');
  await page.getByRole('heading', { name: 'Just received' }).waitFor();
  await page.getByRole('tab', { name: 'Today' }).click();
}

async function submitInvoice(page) {
  await pressButton(page, /needs an invoice/);
  await pressButton(page, 'Upload invoice');
  await fillFields(page, { Description: 'Running shoes', Value: '89.99' });
  await chooseFile(page.getByRole('button', { name: 'Choose a PDF' }), buildPdf());
  await pressButton(page, 'Submit invoice');
  await page.getByRole('button', { name: 'Replace invoice' }).waitFor();
  await pressButton(page, 'Back');
}

async function clearCustoms(page) {
  await openStaffPackage(page, { trackingNumber: TRACKING_NUMBER });
  await pressButton(page, /Review the invoice/);
  await pressButton(page, 'Approve');
  await pressButton(page, 'Update status');
  await submitStatus(page, 'Ready for pickup');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
}

async function handOverPackage(page, accountNumber) {
  await pressButton(page, 'Branch pickup');
  await pressButton(page, /Scan pickup pass/);
  await scanBarcode(page, accountNumber);
  await page.getByRole('checkbox', { name: 'Running shoes' }).click();
  await fillFields(page, { 'Collected by': 'Tamara Lindo' });
  await pressButton(page, 'Hand over 1 package');
}

test('a company goes from an empty database to its first delivered package', async ({
  openApp,
}) => {
  test.slow();
  const admin = await createAdmin();
  const adminPage = await openApp(null, { apiUrl: admin.apiUrl });
  await submitSignIn(adminPage, admin);

  await completeSetup(adminPage);
  const customerPage = await openApp(null, { apiUrl: admin.apiUrl });
  const accountNumber = await submitRegistration(customerPage);
  await submitReceipt(adminPage, accountNumber);
  await submitInvoice(customerPage);
  await clearCustoms(adminPage);
  await handOverPackage(adminPage, accountNumber);

  await openPackagesTab(customerPage);
  await customerPage.getByRole('tab', { name: 'Delivered' }).click();
  const card = customerPage.getByRole('button', { name: TRACKING_NUMBER });
  await expect(card).toContainText('Delivered');
  await expect(card).toContainText('J$2,600');
});
