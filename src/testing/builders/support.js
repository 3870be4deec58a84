import { buildCustomer } from './customer';

/** @returns {import('../../services/schema').Message} */
export function buildMessage({ id = 'message-1', ...overrides } = {}) {
  return {
    id,
    clientId: `client-${id}`,
    threadId: 'user-1',
    fromRole: 'customer',
    senderName: 'Keisha Brown',
    text: 'Where is my barrel?',
    packageId: null,
    packageLabel: '',
    attachmentUrl: null,
    attachmentName: '',
    attachmentMimeType: '',
    at: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}

/** @returns {import('../../services/schema').SupportThread} */
export function buildThread(overrides) {
  const customer = buildCustomer();
  const { at, text, fromRole } = buildMessage();
  return {
    id: customer.id,
    customer,
    lastMessageAt: at,
    lastMessageText: text,
    lastMessageFromRole: fromRole,
    unreadByStaff: 0,
    unreadByUser: 0,
    ...overrides,
  };
}
