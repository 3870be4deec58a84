/** @import { BatchResult, StatusOptions } from '../../services/schema' */

/** @returns {StatusOptions['options'][number]} */
export function buildStatusOption(overrides) {
  return {
    status: 'in_transit',
    eligibleCount: 1,
    invoiceHoldCount: 0,
    requiresNote: false,
    requiresRecipientName: false,
    ...overrides,
  };
}

/** @returns {BatchResult} */
export function buildBatchResult(overrides) {
  return { updatedIds: [], failures: [], ...overrides };
}

/** @returns {BatchResult['failures'][number]} */
export function buildBatchFailure(overrides) {
  return {
    packageId: 'package-2',
    trackingNumber: 'TBA2',
    code: 'invoice_not_approved',
    message: 'Invoice not approved',
    ...overrides,
  };
}
