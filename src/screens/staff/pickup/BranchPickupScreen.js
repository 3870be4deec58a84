import { CustomerPickupScreen } from './CustomerPickupScreen';
import { PickupCustomerSearch } from './PickupCustomerSearch';

/** Params: `customerId`. Without it, the screen finds the customer. */
export function BranchPickupScreen({ route }) {
  return route.params?.customerId ? (
    <CustomerPickupScreen route={route} />
  ) : (
    <PickupCustomerSearch />
  );
}
