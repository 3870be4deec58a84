import { randomUUID } from 'node:crypto';
import { buildPhoto } from '../support/files';
import { pressButton, pressTab, waitForText } from './harness/steps';
import { createLongTextPackage } from './staffData';
import { defineRequestScenes, defineStaffScene } from './staffScenes';

const openInbox = ({ page }) => pressTab(page, 'Inbox');

// Staff have read this demo thread, so opening it changes no unread count.
async function openThread({ page }) {
  await page.getByRole('searchbox').fill('Keisha');
  await pressButton(page, /^Keisha Brown/, 'Message');
}

defineStaffScene('staff-inbox', openInbox);
defineStaffScene('staff-inbox-empty', openInbox, {
  empty: '/support-threads',
  patch: { '/today': { unreadMessageCount: 0, oldestUnreadMessageAt: null } },
});
defineStaffScene('staff-inbox-offline', openInbox, { offline: true });
defineRequestScenes('staff-inbox', openInbox, '/support-threads');

defineStaffScene('staff-thread', openThread);
defineStaffScene('staff-thread-empty', openThread, { empty: '/support-threads/*/messages' });

defineStaffScene('staff-thread-long', async ({ page, staff, capture }) => {
  const { customer, parcel } = await createLongTextPackage(staff);
  const { id, accountNumber } = customer.user;
  const message = { clientId: randomUUID(), text: 'Can I collect it today?', packageId: parcel.id };
  await customer.api.upload(`/support-threads/${id}/messages`, { ...message, file: buildPhoto() });
  await openInbox({ page });
  await waitForText(page, accountNumber);
  await capture('inbox');
  await pressButton(page, accountNumber);
});
