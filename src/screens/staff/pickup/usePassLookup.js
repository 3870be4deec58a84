import { useMutation } from '@tanstack/react-query';
import { listCustomers } from '../../../services/customers';

const ACCOUNT_NUMBER_PATTERN = /^SJ\d{6}$/;

async function findPassOwner(barcode) {
  if (!ACCOUNT_NUMBER_PATTERN.test(barcode)) return null;
  // The search also matches a name or an e-mail that contains the number.
  const { items } = await listCustomers(barcode, null);
  return items.find((customer) => customer.accountNumber === barcode) ?? null;
}

/** A mutation from a scanned barcode to the customer whose pass it is, or null. */
export function usePassLookup() {
  return useMutation({ mutationFn: findPassOwner });
}
