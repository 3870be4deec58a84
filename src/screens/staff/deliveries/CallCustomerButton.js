import { Linking } from 'react-native';
import { IconButton } from '../../../components/base/IconButton';
import { formatPhone } from '../../../utils/format';
import { showErrorToast } from '../../../utils/toast';

export function CallCustomerButton({ customer }) {
  function callCustomer() {
    Linking.openURL(`tel:${customer.phone}`).catch(() =>
      showErrorToast('This device can’t make calls', formatPhone(customer.phone)),
    );
  }

  return (
    <IconButton
      icon="call-outline"
      label={`Call ${customer.fullName}`}
      tone="neutral"
      onPress={callCustomer}
    />
  );
}
