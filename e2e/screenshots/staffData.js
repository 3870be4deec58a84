import { createLongTextCustomer } from './customerData';

/** Returns a customer with a 60-character name, and their ready package with a 34-character number. */
export async function createLongTextPackage(staff) {
  const customer = await createLongTextCustomer({ staff });
  const { items } = await customer.api.get('/packages');
  return { customer, parcel: items[0] };
}
