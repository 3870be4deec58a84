/** @returns {import('../../services/schema').Today} A day with no work waiting. */
export function buildToday(overrides) {
  return {
    date: '2027-01-08',
    receivedTodayCount: 0,
    invoiceReviewCount: 0,
    oldestInvoiceAt: null,
    unmatchedCount: 0,
    unmatchedWithSuggestionCount: 0,
    heldCount: 0,
    deliveryCount: 0,
    deliveryOutCount: 0,
    deliveryDoneCount: 0,
    deliveryOverdueCount: 0,
    unreadMessageCount: 0,
    oldestUnreadMessageAt: null,
    deletionRequestCount: 0,
    ...overrides,
  };
}
