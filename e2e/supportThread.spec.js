import { chooseFile, openPush, readPushes } from './support/device';
import { buildPdf, buildPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { createPreAlert } from './support/packages';
import { waitForPushRegistration } from './support/push';

const MESSAGES_URL = '**/support-threads/*/messages';

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const listMessages = async ({ api, user }) =>
  (await api.get(`/support-threads/${user.id}/messages`)).items;

async function attachFile(page, source, file) {
  await page.getByRole('button', { name: 'Attach a file' }).click();
  await chooseFile(page.getByRole('button', { name: source }), file);
  await page.getByRole('button', { name: /^Remove / }).waitFor();
}

async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function sendFailingText(page, text) {
  await page.route(MESSAGES_URL, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await sendText(page, text);
  await page.getByText('We can’t reach Swallowtail').waitFor();
  await page.unroute(MESSAGES_URL);
}

test('a customer and staff exchange messages and files live', async ({
  openApp,
  customer,
  staff,
}) => {
  const staffPage = await openApp(staff);
  await openTab(staffPage, 'Inbox');
  const page = await openApp(customer);
  await waitForPushRegistration(page);

  await test.step('the customer sends a photo', async () => {
    await openTab(page, 'Support');
    await attachFile(page, 'Choose from gallery', buildPhoto());
    await sendText(page, 'The box is dented.');
  });

  await test.step('staff read it from the inbox', async () => {
    const name = new RegExp(`${customer.user.accountNumber}.*1 unread`);
    await staffPage.getByRole('button', { name }).click();
    await expect(
      staffPage.getByRole('button', { name: 'View photo' }).locator('img'),
    ).toBeVisible();
    await expect(page.getByText(/· Seen$/)).toBeVisible();
  });

  await test.step('the reply brings a badge and a push', async () => {
    await openTab(page, 'Home');
    await attachFile(staffPage, 'Choose a PDF', buildPdf({ name: 'claim-form.pdf' }));
    await sendText(staffPage, 'Please fill in this form.');
    await expect(page.getByRole('tab', { name: 'Support, 1 new' })).toBeVisible();
    await expect.poll(() => readPushes(page)).toMatchObject([{ kind: 'support' }]);
  });

  await test.step('the push opens the thread and clears the badge', async () => {
    await openPush(page, (await readPushes(page))[0]);
    await expect(page.getByRole('button', { name: 'claim-form.pdf' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Support', exact: true })).toBeVisible();
  });
});

test('a failed message outlasts a restart, and Retry sends it once', async ({
  openApp,
  customer,
}) => {
  const text = 'Are you open on Saturday?';
  const page = await openApp(customer);
  await openTab(page, 'Support');
  await sendFailingText(page, text);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('queryCache'))).toContain(text);
  await page.reload();
  await openTab(page, 'Support');

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => listMessages(customer)).toMatchObject([{ text }]);
  await expect(page.getByText(text)).toHaveCount(1);
  await expect(page.getByText('Not sent.')).toBeHidden();
});

test('a failed reply waits for staff to return to the thread', async ({
  openApp,
  customer,
  staff,
}) => {
  const message = { clientId: crypto.randomUUID(), file: buildPdf() };
  await customer.api.upload(`/support-threads/${customer.user.id}/messages`, message);
  const page = await openApp(staff);
  const threadButton = page.getByRole('button', { name: customer.user.accountNumber });
  await openTab(page, 'Inbox');
  await threadButton.click();
  await sendFailingText(page, 'Thank you.');
  await page.getByRole('button', { name: 'Back' }).click();
  await threadButton.click();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect
    .poll(() => listMessages(customer))
    .toMatchObject([{ text: 'Thank you.' }, { text: '' }]);
});

test('a question from Package detail carries its package', async ({ openApp, customer }) => {
  const parcel = await createPreAlert(customer, { description: 'Air fryer' });
  const page = await openApp(customer);
  await page.getByRole('button', { name: 'Air fryer' }).click();

  await page.getByRole('button', { name: 'Ask about this package' }).click();
  await sendText(page, 'Has it arrived?');

  await expect(page.getByRole('button', { name: 'Air fryer View package' })).toBeVisible();
  await expect.poll(() => listMessages(customer)).toMatchObject([{ packageId: parcel.id }]);
});
