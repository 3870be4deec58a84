import { EDITOR_LINKS } from '../../admin/editorLinks';

const ACCOUNT_ROWS = [
  {
    route: 'EditProfile',
    title: 'My details',
    subtitle: 'Name and e-mail',
    icon: 'person-outline',
    tone: 'info',
  },
  {
    route: 'ChangePassword',
    title: 'Change password',
    subtitle: 'Signs out your other phones',
    icon: 'key-outline',
    tone: 'neutral',
  },
];

function buildTaskRows(today) {
  return [
    {
      route: 'Manifests',
      title: 'Manifests',
      subtitle: 'Flights and sailings',
      icon: 'airplane-outline',
      tone: 'info',
    },
    {
      route: 'InvoiceReview',
      title: 'Invoice review',
      subtitle: 'Approve or reject',
      icon: 'document-text-outline',
      tone: 'warning',
      count: today?.invoiceReviewCount,
    },
    {
      route: 'Unmatched',
      title: 'Unmatched packages',
      subtitle: 'Find the owner',
      icon: 'help-circle-outline',
      tone: 'danger',
      count: today?.unmatchedCount,
    },
    {
      route: 'BatchUpdate',
      title: 'Batch update',
      subtitle: 'Move many at once',
      icon: 'layers-outline',
      tone: 'violet',
    },
    {
      route: 'BranchPickup',
      title: 'Branch pickup',
      subtitle: 'Hand over at the counter',
      icon: 'storefront-outline',
      tone: 'success',
    },
    {
      route: 'DeletionRequests',
      title: 'Deletion requests',
      subtitle: 'Due within 30 days',
      icon: 'trash-outline',
      tone: 'neutral',
      count: today?.deletionRequestCount,
    },
  ];
}

/**
 * @param {import('../../../services/schema').Role} role
 * @param {import('../../../services/schema').Today} [today] Without it, the rows have no counts.
 */
export function buildMenuSections(role, today) {
  return [
    { title: 'Tasks', rows: buildTaskRows(today) },
    role === 'admin' && { title: 'Administration', rows: Object.values(EDITOR_LINKS) },
    { title: 'Account', rows: ACCOUNT_ROWS },
  ].filter(Boolean);
}
