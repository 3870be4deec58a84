/** @returns {import('../../services/schema').Manifest} An air manifest that has not departed. */
export function buildManifest(overrides) {
  return {
    id: 'manifest-1',
    reference: 'AIR-2027-01',
    origin: 'USA',
    mode: 'air',
    departureDate: '2027-01-12',
    expectedArrivalDate: '2027-01-13',
    status: 'received_warehouse',
    hasDeparted: false,
    packageCount: 2,
    unapprovedInvoiceCount: 0,
    totalWeightLb: 6.4,
    totalCubicFt: 0,
    totalValueUsd: 179.98,
    waitingPackageCount: 0,
    createdAt: '2027-01-04T15:18:00Z',
    ...overrides,
  };
}
