import { pressButton } from './support/controls';
import { openStaffPackage } from './support/customsScreens';
import { expect, test } from './support/fixtures';
import { approveInvoice, receivePackage, uploadInvoice } from './support/packages';

const getApproveButton = (page) => page.getByRole('button', { name: 'Approve', exact: true });

async function openReview(page, parcel) {
  await openStaffPackage(page, parcel);
  await pressButton(page, /Review the invoice/);
  await expect(getApproveButton(page)).toBeEnabled();
}

test('an invoice that is replaced during its review cannot be approved unseen', async ({
  openApp,
  staff,
  customer,
}) => {
  const parcel = await receivePackage(staff, customer);
  await uploadInvoice(customer, parcel);
  const page = await openApp(staff);
  await openReview(page, parcel);

  await uploadInvoice(customer, parcel);

  await expect(page.getByRole('button', { name: 'Show the new invoice' })).toBeVisible();
  await expect(getApproveButton(page)).toBeHidden();
});

test('a reviewer is told when a colleague decides first', async ({
  openApp,
  staff,
  admin,
  customer,
}) => {
  const parcel = await receivePackage(staff, customer);
  const invoice = await uploadInvoice(customer, parcel);
  const page = await openApp(staff);
  await openReview(page, parcel);

  await approveInvoice(admin, invoice);

  await expect(page.getByText('has already been approved')).toBeVisible();
});
