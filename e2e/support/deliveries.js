import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { registerCustomer } from './accounts';

/** @import { Account } from './accounts' */

/** Registers a customer whose name is unique, so that a shared staff list has one match. */
export function registerNamedCustomer() {
  return registerCustomer({ fullName: `Tamara Lindo ${randomUUID().slice(0, 6)}` });
}

/** @param {Account} customer */
export function createAddress(customer, overrides) {
  return customer.api.post('/addresses', {
    label: 'Home',
    line1: '12 Example Avenue',
    town: 'Liguanea',
    parish: 'St. Andrew',
    ...overrides,
  });
}

/**
 * Books `packages` to a new address, on the morning of the first bookable date.
 * @param {Account} customer
 */
export async function bookDelivery(customer, packages) {
  const { id: addressId } = await createAddress(customer);
  const { feeJmd, bookableDates } = await customer.api.get('/delivery-options', { addressId });
  return customer.api.post('/delivery-requests', {
    packageIds: packages.map(({ id }) => id),
    addressId,
    slotDate: bookableDates[0],
    slotWindow: 'am',
    feeJmd,
  });
}

/** Opens the board's Upcoming view, and scrolls to the card of `customer` that has `status`. */
export async function openBoardCard(page, customer, status) {
  await page.getByRole('tab', { name: 'Deliveries' }).click();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  const card = getBoardCard(page, customer, status);
  await page.getByRole('group', { name: 'Delivery for' }).first().hover();
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, 500);
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  return card;
}

/** @param {string} status The label of the card's status pill. */
export function getBoardCard(page, customer, status) {
  return page
    .getByRole('group', { name: `Delivery for ${customer.user.fullName}` })
    .filter({ has: page.getByText(status, { exact: true }) });
}
