import { randomInt } from 'node:crypto';
import { buildPdf } from './files';

/** @import { Account } from './accounts' */
/** @import { Package } from '../../src/services/schema' */

export function generateTrackingNumber() {
  return `TBA${randomInt(1e11, 1e12)}`;
}

/** @type {(customer: Account, overrides?: object) => Promise<Package>} */
export function createPreAlert(customer, overrides) {
  return customer.api.post('/pre-alerts', {
    trackingNumber: generateTrackingNumber(),
    store: 'Amazon',
    description: 'Running shoes',
    declaredValueUsd: 89.99,
    origin: 'USA',
    ...overrides,
  });
}

/**
 * Receives a 3.2 lb air package. A null `customer` leaves the account number blank.
 * @type {(staff: Account, customer: Account | null, overrides?: object) => Promise<Package>}
 */
export function receivePackage(staff, customer, overrides) {
  return staff.api.post('/packages/receive', {
    trackingNumber: generateTrackingNumber(),
    accountNumber: customer?.user.accountNumber,
    weightLb: 3.2,
    origin: 'USA',
    mode: 'air',
    ...overrides,
  });
}

/** Resolves to the invoice. `fields` are `file`, `description` and `declaredValueUsd`. */
export function uploadInvoice(account, parcel, fields) {
  return account.api.upload(`/packages/${parcel.id}/invoice`, { file: buildPdf(), ...fields });
}

/** @type {(staff: Account, invoice: { id: string }) => Promise<Package>} */
export function approveInvoice(staff, invoice) {
  return staff.api.post(`/invoices/${invoice.id}/review`, { decision: 'approved' });
}

/**
 * Rejects when the server refuses the transition. `fields` are `note` and `recipientName`.
 * @type {(staff: Account, parcel: Package, status: string, fields?: object) => Promise<Package>}
 */
export async function setStatus(staff, parcel, status, fields) {
  const batch = { packageIds: [parcel.id], status, ...fields };
  const { failures } = await staff.api.post('/packages/batch-status', batch);
  if (failures.length > 0) throw new Error(`status ${status} was refused: ${failures[0].message}`);
  return staff.api.get(`/packages/${parcel.id}`);
}

/**
 * Creates a package in `ready_for_pickup`. `overrides` are fields of its pre-alert.
 * @type {(staff: Account, customer: Account, overrides?: object) => Promise<Package>}
 */
export async function createReadyPackage(staff, customer, overrides) {
  const { trackingNumber, origin } = await createPreAlert(customer, overrides);
  const parcel = await receivePackage(staff, customer, { trackingNumber, origin });
  await approveInvoice(staff, await uploadInvoice(customer, parcel));
  return setStatus(staff, parcel, 'ready_for_pickup');
}
