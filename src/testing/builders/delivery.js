import { buildPackage } from './package';
import { buildUser } from './user';

/** @returns {import('../../services/schema').Address} */
export function buildAddress(overrides) {
  return {
    id: 'address-1',
    label: 'Home',
    line1: '12 Example Avenue',
    line2: '',
    town: 'Liguanea',
    parish: 'St. Andrew',
    directions: '',
    lat: null,
    lng: null,
    ...overrides,
  };
}

/** @returns {import('../../services/schema').DeliveryOptions} */
export function buildDeliveryOptions(overrides) {
  return {
    feeJmd: 800,
    bookableDates: ['2027-01-15', '2027-01-18'],
    cancelDeadlines: { '2027-01-15': '2027-01-14', '2027-01-18': '2027-01-17' },
    ...overrides,
  };
}

/**
 * Builds a request for one package, whose status is `packageStatus`.
 * @returns {import('../../services/schema').DeliveryRequest}
 */
export function buildDelivery({ packageStatus = 'ready_for_pickup', ...overrides } = {}) {
  const parcel = buildPackage({ status: packageStatus });
  return {
    id: 'delivery-1',
    userId: 'user-1',
    customer: buildUser(),
    packageIds: [parcel.id],
    packages: [parcel],
    addressId: 'address-1',
    address: buildAddress(),
    slotDate: '2027-01-15',
    slotWindow: 'pm',
    feeJmd: 800,
    status: 'requested',
    recipientName: '',
    reason: '',
    photoUrl: null,
    cancelDeadline: '2027-01-14',
    allowedActions: [],
    completedAt: null,
    returnedAt: null,
    createdAt: '2027-01-08T15:00:00Z',
    ...overrides,
  };
}
