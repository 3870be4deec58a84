import { buildBranch } from './branch';

/** @returns {import('../../services/schema').StatusEvent} */
export function buildStatusEvent(overrides) {
  return {
    id: 'event-1',
    packageId: 'package-1',
    status: 'received_warehouse',
    note: '',
    location: 'Miami, Florida',
    at: '2027-01-04T15:18:00Z',
    ...overrides,
  };
}

/**
 * Builds a received air package with an approved invoice. `mainStatus` defaults to `status`.
 * @returns {import('../../services/schema').Package}
 */
export function buildPackage({ status = 'received_warehouse', ...overrides } = {}) {
  return {
    id: 'package-1',
    userId: 'user-1',
    accountNumber: 'SJ104233',
    trackingNumber: '1Z999AA10123456784',
    courier: 'UPS',
    store: 'Nike',
    description: 'Running shoes',
    note: '',
    tags: [],
    pinnedOrder: null,
    origin: 'USA',
    mode: 'air',
    weightLb: 3.2,
    lengthIn: null,
    widthIn: null,
    heightIn: null,
    cubicFt: null,
    declaredValueUsd: 89.99,
    status,
    mainStatus: status,
    closedAt: null,
    invoiceStatus: 'approved',
    invoiceRejectReason: '',
    needsInvoice: false,
    acceptsUploads: true,
    invoice: null,
    documents: [],
    photoUrl: null,
    matchedByPreAlert: false,
    estimatedChargeJmd: null,
    estimate: null,
    readyWindow: null,
    expectedArrivalDate: null,
    branchId: 'branch-1',
    branch: buildBranch(),
    delivery: null,
    isBookable: false,
    recipientName: '',
    manifestId: null,
    events: [buildStatusEvent({ status })],
    customer: null,
    receivedAt: '2027-01-04T15:18:00Z',
    createdAt: '2027-01-04T15:18:00Z',
    updatedAt: '2027-01-04T15:18:00Z',
    ...overrides,
  };
}
