/** @returns {import('../../services/schema').User} */
export function buildUser(overrides) {
  return {
    id: 'user-1',
    email: 'keisha@example.com',
    role: 'customer',
    accountNumber: 'SJ104233',
    fullName: 'Keisha Brown',
    phone: '+18765550142',
    accountType: 'individual',
    companyName: '',
    trn: '',
    parish: 'St. Andrew',
    defaultBranchId: 'branch-1',
    statusPushEnabled: true,
    supportPushEnabled: true,
    active: true,
    deletionRequestedAt: null,
    deletionDueDate: null,
    createdAt: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}

/** @returns {import('../../services/schema').User} */
export function buildStaffUser(overrides) {
  return buildUser({
    id: 'staff-1',
    email: 'marcus@example.com',
    role: 'staff',
    accountNumber: null,
    fullName: 'Marcus Grant',
    ...overrides,
  });
}
