/** @returns {import('../../services/schema').StatusGroupCounts} */
export function buildCounts({ inTransit = 0, ready = 0, delivered = 0 } = {}) {
  return { inTransit, ready, delivered, all: inTransit + ready + delivered };
}

/** @returns {import('../../services/schema').Home} */
export function buildHome(overrides) {
  return {
    counts: buildCounts({ inTransit: 4, ready: 2, delivered: 17 }),
    invoiceNeededCount: 0,
    invoiceNeededPackageId: null,
    bookableCount: 0,
    unreadNotificationCount: 0,
    unreadMessageCount: 0,
    latestEvents: [],
    ...overrides,
  };
}
