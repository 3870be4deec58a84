import { bookDelivery } from '../support/deliveries';
import {
  createEmptyCustomer,
  createLongTextCustomer,
  createReadyCustomer,
  getDemoCustomer,
} from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { pressButton, pressTab, waitForText } from './harness/steps';
import { openPackage } from './openPackage';

const defineDemoScene = createSceneDefiner({ getAccount: getDemoCustomer });
const defineScene = createSceneDefiner({ getAccount: createReadyCustomer });

const openBooking = ({ page }) => pressButton(page, 'Schedule delivery');

defineDemoScene('booking', openBooking);
defineScene('booking-loading', openBooking, { hold: '/delivery-options' });
defineScene('booking-error', openBooking, { fail: '/delivery-options' });
defineScene('booking-empty', openBooking, { getAccount: createEmptyCustomer });
defineScene('booking-offline', openBooking, { offline: true });
defineScene('booking-long-text', openBooking, { getAccount: createLongTextCustomer });
defineScene('booking-unserved', openBooking, { patch: { '/delivery-options': { feeJmd: null } } });
defineScene('booking-address-sheet', ({ page }) => pressButton(page, 'Schedule', 'Example'));
defineScene('booking-calendar', ({ page }) => pressButton(page, 'Schedule', 'Open calendar'));

defineScene('booking-success', async ({ page }) => {
  await pressButton(page, 'Schedule delivery', 'Confirm delivery');
  await waitForText(page, 'Track this delivery');
});

async function openDeliveries({ page }) {
  await pressTab(page, 'Profile');
  await pressButton(page, 'My deliveries');
}

async function openBookedDeliveries({ page, account }) {
  const delivery = await bookDelivery(account, account.packages);
  await openDeliveries({ page });
  return delivery;
}

defineScene('my-deliveries', openBookedDeliveries);
defineScene('my-deliveries-loading', openDeliveries, { hold: '/delivery-requests' });
defineScene('my-deliveries-error', openDeliveries, { fail: '/delivery-requests' });
defineScene('my-deliveries-empty', openDeliveries);
defineScene('my-deliveries-offline', openBookedDeliveries, { offline: true });

defineScene('my-delivery-cancelled', async (scene) => {
  const { page, capture } = scene;
  await openBookedDeliveries(scene);
  await pressButton(page, 'Example Avenue');
  await capture('before');
  await pressButton(page, 'Cancel delivery');
  await capture('dialog');
  await pressButton(page, 'Yes, cancel it');
  await waitForText(page, 'Book again');
});

defineScene('my-delivery-failed', async (scene) => {
  const { page, staff, capture } = scene;
  const actionsPath = `/delivery-requests/${(await openBookedDeliveries(scene)).id}/actions`;
  await pressButton(page, 'Example Avenue');
  await staff.api.post(actionsPath, { action: 'dispatch' });
  await waitForText(page, 'The driver is on the way');
  await capture('before');
  await staff.api.post(actionsPath, { action: 'fail', reason: 'Nobody was home' });
  await waitForText(page, 'Book again');
});

async function openPastDelivery({ page, capture }) {
  await openDeliveries({ page });
  await pressTab(page, 'Past');
  await capture('list');
  await pressButton(page, 'Received by');
}

async function openDeliveryFromPackage({ page }) {
  await openPackage(page, 'Desk lamp');
  await pressButton(page, 'View delivery');
}

defineDemoScene('my-delivery-delivered', openPastDelivery);
defineDemoScene('my-delivery-loading', openDeliveryFromPackage, { hold: '/delivery-requests/*' });
defineDemoScene('my-delivery-error', openDeliveryFromPackage, { fail: '/delivery-requests/*' });
