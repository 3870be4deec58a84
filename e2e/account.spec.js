import { randomUUID } from 'node:crypto';
import { generateEmail, signIn } from './support/accounts';
import { openProfileRow } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';

async function saveEmail(page, email, currentPassword) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByRole('button', { name: 'Save details' }).click();
}

test('a customer resets a forgotten password with the mailed code', async ({
  openApp,
  customer,
}) => {
  const login = { email: customer.email, password: randomUUID() };
  const page = await openApp();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Forgot password?' }).click();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(login.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const [code] = (await waitForMail(login.email)).text.match(/\b\d{6}\b/);
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('New password').fill(login.password);
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await signIn(login)).user.id).toBe(customer.user.id);
});

test('a password change signs out only the other phone', async ({ openApp, customer }) => {
  const otherPage = await openApp(await signIn(customer));
  const page = await openApp(customer);
  await openProfileRow(page, 'Change password');

  await page.getByLabel('Current password').fill(customer.password);
  await page.getByLabel('New password').fill(randomUUID());
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(otherPage.getByRole('button', { name: 'Get my free address' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

test('a customer changes their e-mail and adds a TRN', async ({ openApp, customer }) => {
  const email = generateEmail();
  const page = await openApp(customer);
  await openProfileRow(page, 'My details');

  await page.getByLabel('TRN (optional)').fill('123-456-789');
  await saveEmail(page, email, customer.password);

  await expect(page.getByText(email)).toBeVisible();
  expect(await customer.api.get('/me')).toMatchObject({ email, trn: '123456789' });
});

test('another account’s e-mail is refused in any letter case', async ({
  openApp,
  customer,
  demoCustomer,
}) => {
  const page = await openApp(customer);
  await openProfileRow(page, 'My details');

  await saveEmail(page, demoCustomer.email.toUpperCase(), customer.password);

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expect(page.getByText(/already/)).toBeVisible();
});
