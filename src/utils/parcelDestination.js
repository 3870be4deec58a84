/**
 * Returns whether a package goes, or went, to the customer's address instead of their branch.
 * @param {import('../services/schema').Package} parcel
 */
export function isSentToAddress({ delivery }) {
  return delivery !== null && (delivery.active || delivery.status === 'delivered');
}
