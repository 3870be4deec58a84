import { IconButton } from '../../../components/base/IconButton';
import { callPhone } from '../../../utils/contactLinks';

export function CallCustomerButton({ customer }) {
  return (
    <IconButton
      icon="call-outline"
      label={`Call ${customer.fullName}`}
      tone="neutral"
      onPress={() => callPhone(customer.phone)}
    />
  );
}
