const ACCESS_CHANGES = {
  promote: {
    access: { role: 'admin' },
    title: 'Make admin',
    subtitle: 'Lets them edit rates and accounts',
    question: 'Make this account an admin?',
    icon: 'shield-checkmark-outline',
    consequence: 'will be able to edit rates, branches, addresses and staff accounts.',
    outcome: 'is now an admin',
  },
  demote: {
    access: { role: 'staff' },
    title: 'Change to staff',
    subtitle: 'Keeps only the daily tasks',
    question: 'Remove admin access?',
    icon: 'id-card-outline',
    consequence: 'will no longer be able to edit rates, branches, addresses or staff accounts.',
    outcome: 'is now staff',
  },
  deactivate: {
    access: { active: false },
    title: 'Deactivate',
    subtitle: 'Signs them out of every phone',
    question: 'Deactivate this account?',
    icon: 'person-remove-outline',
    destructive: true,
    consequence:
      'will be signed out at once, and can’t sign in until an admin reactivates the account.',
    outcome: 'is deactivated',
  },
  reactivate: {
    access: { active: true },
    title: 'Reactivate',
    subtitle: 'Lets them sign in again',
    question: 'Reactivate this account?',
    icon: 'person-add-outline',
    consequence: 'will be able to sign in again, with the same role and password.',
    outcome: 'is active again',
  },
};

/** @param {import('../../../services/schema').User} account */
export function listAccessChanges({ role, active }) {
  const { promote, demote, deactivate, reactivate } = ACCESS_CHANGES;
  if (!active) return [reactivate];
  return [role === 'admin' ? demote : promote, deactivate];
}
