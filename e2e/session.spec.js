import { randomUUID } from 'node:crypto';
import { generateEmail } from './support/accounts';
import { expect, test } from './support/fixtures';

const ADDRESS_NAMES = ['Florida air address', 'Florida sea address', 'China warehouse address'];

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
const getWelcomeButton = (page) => page.getByRole('button', { name: 'Get my free address' });

async function submitRegistration(page) {
  await getWelcomeButton(page).click();
  await page.getByLabel('Full name').fill('Tamara Lindo');
  await page.getByLabel('Phone').fill('(876) 555 0142');
  await page.getByLabel('E-mail').fill(generateEmail());
  await page.getByLabel('Password', { exact: true }).fill(randomUUID());
  await page.getByLabel('Parish').selectOption('St. Andrew');
  await page.getByLabel('Pickup branch').selectOption({ label: 'Half Way Tree' });
  await page.getByRole('button', { name: 'Create account' }).click();
}

async function cacheAddresses(page, { accountNumber }) {
  await page.getByRole('tab', { name: 'Addresses' }).click();
  await expect.poll(() => readStorage(page)).toContain(`Suite ${accountNumber}`);
}

test('a new customer gets an account number and three addresses that contain it', async ({
  openApp,
}) => {
  const page = await openApp();

  await submitRegistration(page);

  const accountButton = page.getByRole('button', { name: /account SJ\d{6}/ });
  const [accountNumber] = (await accountButton.innerText()).match(/SJ\d{6}/);
  await page.getByRole('tab', { name: 'Addresses' }).click();
  for (const name of ADDRESS_NAMES) {
    await expect(page.getByRole('group', { name })).toContainText(accountNumber);
  }
});

test('the session of a new customer survives a restart', async ({ openApp }) => {
  const page = await openApp();
  await submitRegistration(page);
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Tamara Lindo' })).toBeVisible();
});

test('cached addresses open after a restart without a connection', async ({
  openApp,
  customer,
}) => {
  const page = await openApp(customer);
  await cacheAddresses(page, customer.user);
  await page.route(`${customer.apiUrl}/**`, (route) => route.abort('internetdisconnected'));

  await page.reload();
  await page.getByRole('tab', { name: 'Addresses' }).click();

  const airAddress = page.getByRole('group', { name: 'Florida air address' });
  await expect(airAddress).toContainText(customer.user.accountNumber);
});

test('signing out clears the session and the cached data', async ({ openApp, customer }) => {
  const page = await openApp(customer);
  await cacheAddresses(page, customer.user);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();

  await expect(getWelcomeButton(page)).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(customer.user.accountNumber);
  expect(await readStorage(page)).not.toContain(customer.token);
});

test('a 401 clears the session and the cached data', async ({ openApp, customer }) => {
  const page = await openApp(customer);
  // The server also reports a revoked session over the socket, which would precede the 401.
  await page.routeWebSocket('**/ws', () => {});
  await page.reload();
  await cacheAddresses(page, customer.user);
  await customer.api.post('/auth/logout');

  await page.getByRole('button', { name: 'Tax certificate' }).click();

  await expect(getWelcomeButton(page)).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(customer.user.accountNumber);
  expect(await readStorage(page)).not.toContain(customer.token);
});
