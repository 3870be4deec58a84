const buildAccountRows = ({ trn }) => [
  {
    route: 'EditProfile',
    title: 'My details',
    subtitle: trn ? 'Name, contact details and TRN' : 'Add your TRN to speed up customs',
    icon: 'person-outline',
    tone: 'success',
  },
  { route: 'ChangePassword', title: 'Change password', icon: 'key-outline', tone: 'warning' },
  {
    route: 'NotificationSettings',
    title: 'Notification settings',
    icon: 'notifications-outline',
    tone: 'violet',
  },
];

const buildDeliveryRows = (branch) => [
  {
    route: 'Branches',
    title: 'Pickup branch',
    subtitle: branch?.name,
    icon: 'storefront-outline',
    tone: 'success',
  },
  { route: 'SavedAddresses', title: 'Saved addresses', icon: 'home-outline', tone: 'info' },
  { route: 'MyDeliveries', title: 'My deliveries', icon: 'car-outline', tone: 'warning' },
];

const buildPrivacyRows = ({ deletionDueDate }) => [
  {
    route: 'CollectedData',
    title: 'What we collect and why',
    icon: 'shield-checkmark-outline',
    tone: 'info',
  },
  {
    route: 'DataDeletion',
    title: deletionDueDate ? 'Data deletion requested' : 'Request data deletion',
    icon: 'trash-outline',
    tone: 'danger',
  },
];

/**
 * @param {import('../../../services/schema').User} user
 * @param {import('../../../services/schema').Branch} [branch] The user's default branch.
 * @returns {{ title: string, rows: object[] }[]} A row is a `route` and the props of a ListRow.
 */
export function buildProfileSections(user, branch) {
  return [
    { title: 'Account', rows: buildAccountRows(user) },
    { title: 'Pickup and delivery', rows: buildDeliveryRows(branch) },
    { title: 'Privacy', rows: buildPrivacyRows(user) },
  ];
}
