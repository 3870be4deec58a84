import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildToday } from '../../../testing/builders/today';
import { buildStaffUser, buildUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { TodayScreen } from './TodayScreen';

function renderToday({ today, customers = [], packages = [] } = {}) {
  apiMock.onGet('/today').reply(200, buildToday(today));
  apiMock.onGet('/manifests').reply(200, buildPage([]));
  apiMock.onGet('/customers').reply(200, buildPage(customers));
  apiMock.onGet('/packages').reply(200, buildPage(packages));
  return renderScreen(TodayScreen, { user: buildStaffUser() });
}

test.each([
  [{ invoiceReviewCount: 14 }, /Invoices to review/, 'InvoiceReview', undefined],
  [
    { unmatchedCount: 3, unmatchedWithSuggestionCount: 1 },
    /1 has a suggestion/,
    'Unmatched',
    undefined,
  ],
  [{ deliveryOverdueCount: 2 }, /2 overdue deliveries/, 'Deliveries', { view: 'overdue' }],
  [
    { heldCount: 1 },
    /1 held package/,
    'StaffPackageList',
    { title: 'Held packages', filter: { queue: 'held' } },
  ],
])('opens the queue of %j', async (today, buttonName, expectedRoute, expectedParams) => {
  const { onNavigate } = await renderToday({ today });

  await pressButton(buttonName);

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

test('leaves out held and overdue work when there is none', async () => {
  await renderToday();

  await screen.findByText('Invoices to review');

  expect(screen.queryByText(/held|overdue/)).not.toBeOnTheScreen();
});

test('finds customers and packages with one search', async () => {
  await renderToday({ customers: [buildUser()], packages: [buildPackage()] });

  fillFields({ 'Customer or tracking number': 'SJ104233' });

  expect(await screen.findByText('Keisha Brown')).toBeOnTheScreen();
  expect(await screen.findByText('Running shoes')).toBeOnTheScreen();
});

test('returns to the queues from a search with no results', async () => {
  await renderToday();
  fillFields({ 'Customer or tracking number': 'nobody' });

  await pressButton('Back to Today');

  expect(screen.getByText('Invoices to review')).toBeOnTheScreen();
});
