/** @returns {import('../../platform/types').Push} */
export function buildPush(overrides) {
  return {
    id: 'notification-1',
    kind: 'status',
    title: 'Ready for pickup',
    body: 'Air fryer is at Half Way Tree.',
    packageId: 'package-1',
    ...overrides,
  };
}

/** @returns {import('../../services/schema').Notification} */
export function buildNotification(overrides) {
  return {
    ...buildPush(),
    status: 'ready_for_pickup',
    silent: false,
    readAt: null,
    createdAt: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}
