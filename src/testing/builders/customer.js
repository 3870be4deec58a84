import { buildUser } from './user';

/** @returns {import('../../services/schema').Customer} */
export function buildCustomer(overrides) {
  const { id, accountNumber, fullName, companyName, accountType, phone } = buildUser(overrides);
  return { id, accountNumber, fullName, companyName, accountType, phone };
}
