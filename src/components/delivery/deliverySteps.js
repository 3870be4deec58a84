const ACTIVE_STATUSES = ['requested', 'scheduled', 'out_for_delivery'];

/**
 * @param {import('../../services/schema').DeliveryStatus} status
 * @returns {string[]} The statuses of a progress display, in order, `status` among them.
 */
export function listDeliverySteps(status) {
  if (status === 'cancelled') return ['requested', 'cancelled'];
  return [...ACTIVE_STATUSES, status === 'failed' ? 'failed' : 'delivered'];
}
