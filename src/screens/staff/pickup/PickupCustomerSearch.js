import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { CustomerSearch } from '../../../components/customers/CustomerSearch';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { ScannerSheet } from '../../../components/scanner/ScannerSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast } from '../../../utils/toast';
import { usePassLookup } from './usePassLookup';

export function PickupCustomerSearch() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const lookupMutation = usePassLookup();
  const openPickup = (customer) =>
    navigation.navigate('CustomerPickup', { customerId: customer.id });

  function lookUpPass(barcode) {
    lookupMutation.mutate(barcode, {
      onSuccess: (customer) => {
        if (customer) openPickup(customer);
        else showErrorToast('That isn’t a pickup pass', 'Scan again, or search by name.');
      },
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <>
      <CustomerSearch
        title="Branch pickup"
        footer={
          <Button
            title="Scan pickup pass"
            icon="qr-code-outline"
            loading={lookupMutation.isPending}
            disabledReason={!isOnline && 'Connect to check a pass.'}
            onPress={() => setIsScannerOpen(true)}
          />
        }
        onSelect={openPickup}
      >
        <Banner
          icon="qr-code"
          title="Who is collecting?"
          message="Search above, or scan their pass. It opens from the account number on their Home screen."
        />
        <GroupLabel title="Customers" />
      </CustomerSearch>
      <ScannerSheet
        visible={isScannerOpen}
        title="Scan the pass"
        onScan={lookUpPass}
        onClose={() => setIsScannerOpen(false)}
      />
    </>
  );
}
