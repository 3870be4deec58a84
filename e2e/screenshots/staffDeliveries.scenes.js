import { bookDelivery, openBoardCard } from '../support/deliveries';
import { chooseFile } from '../support/device';
import { buildPhoto } from '../support/files';
import { pressButton, pressTab, waitForText } from './harness/steps';
import { createLongTextPackage } from './staffData';
import { defineRequestScenes, defineStaffScene, openSearchResult } from './staffScenes';

const NO_DELIVERIES = { items: [], counts: { overdue: 0, today: 0, upcoming: 0 } };

const openBoard = ({ page }) => pressTab(page, 'Deliveries');
const openPickupSearch = ({ page }) => pressButton(page, 'Branch pickup');

const pressOnBoard =
  (...names) =>
  async ({ page }) => {
    await openBoard({ page });
    await pressButton(page, ...names);
  };

async function openPickup(page, searchText) {
  await openPickupSearch({ page });
  await openSearchResult(page, searchText);
}

defineStaffScene('staff-board', async ({ page, capture }) => {
  await pressTab(page, 'Deliveries', 'Overdue');
  await capture('overdue');
  await pressTab(page, /^Today \d/);
});
defineStaffScene('staff-board-empty', openBoard, { patch: { '/delivery-board': NO_DELIVERIES } });
defineStaffScene('staff-board-offline', openBoard, { offline: true });
defineRequestScenes('staff-board', openBoard, '/delivery-board');

defineStaffScene('staff-board-long', async ({ page, staff, capture }) => {
  const { customer, parcel } = await createLongTextPackage(staff);
  await bookDelivery(customer, [parcel]);
  const card = await openBoardCard(page, customer, 'Requested');
  await pressButton(card, 'More actions');
  await capture('sheet');
  await pressButton(page.getByRole('dialog'), 'Mark out for delivery');
  await waitForText(page, 'Is it leaving now?');
  await capture('dialog');
  await pressButton(page, 'Not yet');
});

defineStaffScene('staff-delivery', pressOnBoard(/^Andre Campbell/));
defineStaffScene('staff-delivery-failed', pressOnBoard('Failed', 'Mark as failed'));
defineStaffScene('staff-delivery-cancel', async ({ page }) => {
  await pressTab(page, 'Deliveries', 'Upcoming');
  await pressButton(page, 'More actions', 'Cancel delivery');
  await waitForText(page, 'Why is it cancelled?');
});

defineStaffScene('staff-proof', async ({ page, capture }) => {
  await openBoard({ page });
  await pressButton(page, 'Mark delivered');
  await capture('blank');
  await pressButton(page, /^Use /);
  await chooseFile(page.getByRole('button', { name: 'Take photo' }), buildPhoto());
  await waitForText(page, 'Retake');
});
defineStaffScene('staff-proof-denied', pressOnBoard('Mark delivered', 'Take photo'), {
  cameraPermission: 'blocked',
});

defineStaffScene('staff-pickup-search', async ({ page, capture }) => {
  await pressButton(page, 'Branch pickup', 'Scan pickup pass');
  await capture('scanner');
  await pressButton(page, /^Close$/);
});
defineRequestScenes('staff-pickup-search', openPickupSearch, '/customers');
defineStaffScene('staff-pickup', ({ page }) => openPickup(page, 'Keisha'));
defineStaffScene('staff-pickup-empty', ({ page }) => openPickup(page, 'Devon'));
defineStaffScene('staff-pickup-offline', ({ page }) => openPickup(page, 'Keisha'), {
  offline: true,
});

defineStaffScene('staff-pickup-done', async ({ page, staff, capture }) => {
  const { customer } = await createLongTextPackage(staff);
  await openPickup(page, customer.user.accountNumber);
  await page.getByRole('checkbox').click();
  await pressButton(page, /^Use /);
  await capture('before');
  await pressButton(page, 'Hand over');
  await waitForText(page, 'handed over');
});
