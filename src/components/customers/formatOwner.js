import { joinDetails } from '../../utils/format';

/** `Keisha Brown · SJ104233`, or `Unmatched` for a package that has no customer. */
export function formatOwner({ customer }) {
  return customer ? joinDetails(customer.fullName, customer.accountNumber) : 'Unmatched';
}
