import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildCustomer } from '../../../testing/builders/customer';
import { buildPackage } from '../../../testing/builders/package';
import { buildPackageDocument } from '../../../testing/builders/packageDocument';
import { buildPage } from '../../../testing/builders/page';
import { buildToday } from '../../../testing/builders/today';
import { buildStaffUser } from '../../../testing/builders/user';
import { createFakePlatform } from '../../../testing/fakePlatform';
import { FakeWebSocket } from '../../../testing/FakeWebSocket';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { InvoiceReviewScreen } from './InvoiceReviewScreen';

function buildSubmittedPackage(id, overrides) {
  const invoice = buildPackageDocument({
    id: `${id}-invoice`,
    fileUrl: `/invoices/${id}-invoice/file`,
  });
  return buildPackage({
    id,
    description: id,
    invoiceStatus: 'submitted',
    invoice,
    customer: buildCustomer(),
    ...overrides,
  });
}

const SHOES = buildSubmittedPackage('shoes');
const KETTLE = buildSubmittedPackage('kettle');
const REPLACED_SHOES = {
  ...SHOES,
  invoice: buildPackageDocument({ id: 'new-invoice', fileUrl: '/invoices/new-invoice/file' }),
};
const REVIEW_PATH = '/invoices/shoes-invoice/review';

function mockQueue(parcels) {
  apiMock.onGet('/invoices').reply(200, buildPage(parcels));
  for (const parcel of parcels) {
    apiMock.onGet(`/packages/${parcel.id}`).reply(200, parcel);
    apiMock.onPost(`/invoices/${parcel.invoice.id}/review`).reply(200, parcel);
  }
}

function renderReview(parcels, params) {
  const platform = createFakePlatform();
  platform.downloads.downloadFile.mockImplementation(async ({ url }) => url);
  apiMock.onGet('/today').reply(200, buildToday());
  mockQueue(parcels);
  return renderScreen(InvoiceReviewScreen, { user: buildStaffUser(), params, platform });
}

async function approveInvoice() {
  await screen.findByRole('button', { name: 'Approve', disabled: false });
  await pressButton('Approve');
}

test('approves with the corrected value', async () => {
  await renderReview([SHOES]);
  await screen.findByText('shoes');
  fillFields({ 'Declared value': '$1,250.50' });

  await approveInvoice();

  expect(getRequestBodies('post', REVIEW_PATH)).toEqual([
    { decision: 'approved', declaredValueUsd: 1250.5 },
  ]);
});

test('shows the next invoice after a decision', async () => {
  await renderReview([SHOES, KETTLE]);

  await approveInvoice();

  expect(await screen.findByText('kettle')).toBeOnTheScreen();
});

test('closes after the review of a single package', async () => {
  const { isScreenOpen } = await renderReview([SHOES, KETTLE], { packageId: 'kettle' });

  await approveInvoice();

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

test('rejects with a common reason and a typed note', async () => {
  await renderReview([SHOES]);
  await pressButton('Reject');
  await pressControl('radio', 'It’s blurry or cut off');
  fillFields({ Note: 'Page 2 is missing' });

  await pressButton('Reject invoice');

  expect(getRequestBodies('post', REVIEW_PATH)).toEqual([
    { decision: 'rejected', reason: 'It’s blurry or cut off. Page 2 is missing' },
  ]);
});

test('requires a reason for a rejection', async () => {
  await renderReview([SHOES]);
  await pressButton('Reject');

  await pressButton('Reject invoice');

  expect(await screen.findByText('Choose a reason or type one.')).toBeOnTheScreen();
});

test('returns to a skipped invoice at the end of the queue', async () => {
  await renderReview([SHOES]);
  await pressButton('Skip');

  await pressButton('Review skipped invoices');

  expect(await screen.findByText('shoes')).toBeOnTheScreen();
});

test('loads the next page once every loaded invoice is skipped', async () => {
  apiMock
    .onGet('/invoices')
    .reply(({ params }) => [
      200,
      params.cursor ? buildPage([KETTLE]) : buildPage([SHOES], 'page-2'),
    ]);
  await renderScreen(InvoiceReviewScreen, { user: buildStaffUser() });

  await pressButton('Skip');

  expect(await screen.findByText('kettle')).toBeOnTheScreen();
});

test('keeps the file on screen when a live update replaces the invoice', async () => {
  const { platform } = await renderReview([SHOES]);
  await screen.findByText('shoes');
  mockQueue([KETTLE, REPLACED_SHOES]);

  FakeWebSocket.latest.emitChange('package', SHOES.id);

  await screen.findByText('This invoice was replaced. Review the new one.');
  expect(screen.UNSAFE_getByType(platform.PdfView).props.uri).toContain('shoes-invoice');
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('reviews the replacement once the reviewer asks to see it', async () => {
  await renderReview([SHOES]);
  await screen.findByText('shoes');
  mockQueue([REPLACED_SHOES]);
  FakeWebSocket.latest.emitChange('package', SHOES.id);

  await pressButton('Show the new invoice');
  await approveInvoice();

  expect(getRequestBodies('post', '/invoices/new-invoice/review')).toHaveLength(1);
});

test('says what happened when the review answers 409', async () => {
  const message = 'This invoice has already been reviewed.';
  await renderReview([SHOES]);
  apiMock.onPost(REVIEW_PATH).reply(409, { code: 'invoice_reviewed', message });

  await approveInvoice();

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(screen.getAllByText(message)[0]).toBeOnTheScreen();
});

test('disables approval of a file that failed to download', async () => {
  const platform = createFakePlatform();
  platform.downloads.downloadFile.mockRejectedValue(new Error('connection reset'));
  mockQueue([SHOES]);

  await renderScreen(InvoiceReviewScreen, { user: buildStaffUser(), platform });

  await screen.findByText('Load the invoice to approve it.');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('shows the label photo of a package that only a pre-alert identified', async () => {
  await renderReview([
    buildSubmittedPackage('shoes', { matchedByPreAlert: true, photoUrl: '/packages/shoes/photo' }),
  ]);

  expect(await screen.findByText('Matched by pre-alert only')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
});
