import { generateEmail } from '../support/accounts';
import { LONG_NAME } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { fillFields, pressButton, waitForText } from './harness/steps';

const defineScene = createSceneDefiner({ getAccount: () => null });

defineScene('welcome', ({ page }) => waitForText(page, 'Shop the world'));

const openRegister = ({ page }) => pressButton(page, 'Get my free address');

defineScene('register', openRegister);
defineScene('register-loading', openRegister, { hold: '/branches' });
defineScene('register-error', openRegister, { fail: '/branches' });
defineScene('register-empty', openRegister, { empty: '/branches' });
defineScene('register-offline', openRegister, { offline: true });

defineScene('register-success', async ({ page, capture }) => {
  await pressButton(page, 'Get my free address', 'Create account');
  await capture('invalid');
  await fillFields(page, {
    'Full name': LONG_NAME,
    Phone: '876-555-0142',
    'E-mail': generateEmail(),
    Password: 'a long password',
  });
  await page.getByLabel('Parish').selectOption('St. Andrew');
  await page.getByLabel('Pickup branch').selectOption({ index: 1 });
  await pressButton(page, /^Back$/);
  await capture('discard-dialog');
  await pressButton(page, 'Keep editing', 'Create account');
  await waitForText(page, 'You’re ready to shop');
});

const openSignIn = ({ page }) => pressButton(page, 'Sign in');

defineScene('sign-in', openSignIn);
defineScene('sign-in-offline', openSignIn, { offline: true });

defineScene('sign-in-refused', async ({ page }) => {
  await pressButton(page, 'Sign in');
  await fillFields(page, { 'E-mail': generateEmail(), Password: 'a wrong password' });
  await pressButton(page, 'Sign in');
});

defineScene('password-reset', async ({ page, capture }) => {
  await pressButton(page, 'Sign in', 'Forgot password?');
  await capture('request');
  await fillFields(page, { 'E-mail': generateEmail() });
  await pressButton(page, 'Send code');
  await waitForText(page, 'Check your e-mail');
});
