import { apiClient } from './apiClient';

/** @import { Package, PackageList, ReviewInput } from './schema' */

/**
 * @param {string | null} cursor
 * @returns {Promise<PackageList>} The packages with a submitted invoice, oldest invoice first.
 */
export function listInvoicesToReview(cursor) {
  return apiClient.get('/invoices', { params: { cursor } });
}

/**
 * @param {string} invoiceId
 * @param {ReviewInput} review
 * @returns {Promise<Package>}
 */
export function reviewInvoice(invoiceId, review) {
  return apiClient.post(`/invoices/${invoiceId}/review`, review);
}
