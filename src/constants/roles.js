export const STAFF_ROLES = {
  staff: {
    value: 'staff',
    label: 'Staff',
    description: 'Handles packages, invoices, deliveries and support.',
    icon: 'id-card-outline',
    tone: 'info',
  },
  admin: {
    value: 'admin',
    label: 'Admin',
    description: 'Also edits rates, branches, addresses and staff accounts.',
    icon: 'shield-checkmark-outline',
    tone: 'violet',
  },
};

export const STAFF_ROLE_OPTIONS = Object.values(STAFF_ROLES);
