import { randomUUID } from 'node:crypto';
import { generateEmail, registerCustomer, signIn } from './support/accounts';
import { fillFields, pressButton } from './support/controls';
import { chooseDate } from './support/device';
import { expect, test } from './support/fixtures';

// A card of this date never comes into force, so other tests keep the demo rates.
const DISTANT_DATE = '2099-01-01';

async function openMenuItem(page, name) {
  await pressButton(page, 'Menu');
  await pressButton(page, name);
}

test('a deletion request shows in the admin’s list and is completed there', async ({
  openApp,
  admin,
  customer,
}) => {
  await customer.api.post('/me/deletion-request');
  const page = await openApp(admin);
  await openMenuItem(page, /^Deletion requests/);
  const card = page.getByRole('group', { name: customer.user.accountNumber });

  await pressButton(card, 'Complete deletion');
  await pressButton(page, 'Erase permanently');

  await expect(page.getByText('Data erased')).toBeInViewport();
  await expect(card).toBeHidden();
  await expect(signIn(customer)).rejects.toThrow(/401/);
});

test('a duty rate of 0% is stored', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await openMenuItem(page, /^Rates/);
  await pressButton(page, 'Set new rates');

  await pressButton(page, /^Effective from/);
  await chooseDate(page, DISTANT_DATE);
  await fillFields(page, { 'Duty rate': '0' });
  await pressButton(page, 'Save rates');

  await expect(page.getByRole('button', { name: 'From 1 Jan 2099' })).toContainText('Scheduled');
  const { items } = await admin.api.get('/rate-cards/history', { mode: 'air_usa' });
  expect(items[0]).toMatchObject({ effectiveFrom: DISTANT_DATE, dutyRatePct: 0 });
});

test('the sample estimate follows the unsaved rates', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await openMenuItem(page, /^Rates/);
  await pressButton(page, 'Set new rates');

  await fillFields(page, {
    'First lb': '1,000',
    'Each extra lb': '600',
    Handling: '250',
    'Duty rate': '0',
  });

  await expect(page.getByText('J$3,050').last()).toBeInViewport();
});

test('a deactivated branch is stored, and its customer moves to the replacement', async ({
  openApp,
  admin,
}) => {
  const [replacement] = (await admin.api.get('/branches')).items;
  const branch = await admin.api.post('/branches', {
    name: `Yallahs ${randomUUID().slice(0, 8)}`,
    parish: 'St. Thomas',
    hours: 'Mon–Fri 9 AM–5 PM',
    contactLabel: 'Front desk',
    active: true,
  });
  const customer = await registerCustomer({ defaultBranchId: branch.id });
  const page = await openApp(admin);
  await openMenuItem(page, /^Branches/);
  const card = page.getByRole('button', { name: branch.name });

  await card.click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await page.getByLabel('Replacement branch').selectOption(replacement.id);
  await pressButton(page, 'Save branch');

  await expect(card).toContainText('Inactive');
  const { items } = await admin.api.get('/branches', { includeInactive: true });
  expect(items).toContainEqual({ ...branch, active: false });
  expect(await customer.api.get('/me')).toMatchObject({ defaultBranchId: replacement.id });
});

test('an added staff member can sign in', async ({ openApp, admin }) => {
  const login = { email: generateEmail(), password: randomUUID() };
  const page = await openApp(admin);
  await openMenuItem(page, /^Staff accounts/);

  await pressButton(page, 'Add a staff member');
  await fillFields(page, {
    'Full name': 'Andre Reid',
    'E-mail': login.email,
    'First password': login.password,
  });
  await pressButton(page, 'Create account');

  await expect(page.getByRole('button', { name: login.email })).toBeVisible();
  expect((await signIn(login)).user.role).toBe('staff');
});

test('a deactivated staff member is signed out of their open app', async ({ openApp, admin }) => {
  const login = { email: generateEmail(), password: randomUUID() };
  await admin.api.post('/staff', { ...login, fullName: 'Andre Reid', role: 'staff' });
  const staffPage = await openApp(await signIn(login));
  await staffPage.getByText('Invoices to review').waitFor();
  const page = await openApp(admin);
  await openMenuItem(page, /^Staff accounts/);

  await page.getByRole('button', { name: login.email }).click();
  await pressButton(page, /^Deactivate/);
  await pressButton(page, 'Yes, deactivate');

  await expect(staffPage.getByRole('button', { name: 'Get my free address' })).toBeVisible();
});
