import { randomUUID } from 'node:crypto';
import { buildPdf, buildPhoto } from '../support/files';
import { createPreAlert } from '../support/packages';
import { createEmptyCustomer, getDemoCustomer, LONG_DESCRIPTION } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { pressButton, pressTab, waitForText } from './harness/steps';
import { openPackage } from './openPackage';

const MESSAGES_PATH = '/support-threads/*/messages';

const defineScene = createSceneDefiner({ getAccount: createEmptyCustomer });

const openSupport = ({ page }) => pressTab(page, 'Support');

// Holding the read receipt keeps the demo reply unread for the other scenes.
defineScene('support', openSupport, {
  getAccount: getDemoCustomer,
  hold: '/support-threads/*/read',
});
defineScene('support-loading', openSupport, { hold: MESSAGES_PATH });
defineScene('support-error', openSupport, { fail: MESSAGES_PATH });
defineScene('support-empty', openSupport);
defineScene('support-offline', openSupport, { offline: true });

defineScene('support-delete-dialog', async ({ page, account, staff, capture }) => {
  const parcel = await createPreAlert(account, { description: LONG_DESCRIPTION });
  const path = MESSAGES_PATH.replace('*', account.user.id);
  const question = { file: buildPhoto(), text: 'Is the corner dented?', packageId: parcel.id };
  const answer = { file: buildPdf({ name: 'claim-form.pdf' }), text: 'Please fill this in.' };
  await account.api.upload(path, { clientId: randomUUID(), ...question });
  await staff.api.upload(path, { clientId: randomUUID(), ...answer });
  await pressTab(page, 'Support');
  await capture('attachments');
  await page.route(`**${path}`, (route) => route.abort());
  await page.getByRole('textbox', { name: 'Message' }).fill('Thank you');
  await pressButton(page, /^Send$/);
  await waitForText(page, 'Retry');
  await capture('send-failed');
  await pressButton(page, 'Delete');
});

defineScene('support-file-sheet', async ({ page, account, capture }) => {
  await openPackage(page, (await createPreAlert(account)).trackingNumber);
  await pressButton(page, 'Ask about this package');
  await capture('before');
  await pressButton(page, 'Attach a file');
});
