import { useForm } from 'react-hook-form';
import { Button } from '../../../components/base/Button';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useSession } from '../../../context/SessionContext';
import { useSaveAddress } from '../../../hooks/addresses';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { showSuccessToast } from '../../../utils/toast';
import { AddressFields } from './AddressFields';
import { AddressLabelField } from './AddressLabelField';
import { DeleteAddressButton } from './DeleteAddressButton';
import { LocationPinCard } from './LocationPinCard';

const BLANK_ADDRESS = {
  label: '',
  line1: '',
  line2: '',
  town: '',
  parish: '',
  directions: '',
  lat: null,
  lng: null,
};

/** Params: `address` edits that address; `isForBooking` selects the saved one in ScheduleDelivery. */
export function AddressFormScreen({ navigation, route }) {
  const { address, isForBooking } = route.params ?? {};
  const { user } = useSession();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { ...BLANK_ADDRESS, parish: user.parish, ...address } });
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const saveMutation = useSaveAddress();
  const submitForm = useFormSubmit(form, saveMutation, { onSuccess: handleSaved });

  function handleSaved({ id }) {
    allowLeave();
    showSuccessToast('Address saved');
    if (isForBooking) navigation.popTo('ScheduleDelivery', { addressId: id }, { merge: true });
    else navigation.goBack();
  }

  function handleDeleted() {
    allowLeave();
    showSuccessToast('Address deleted');
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header back title={address ? 'Edit address' : 'New address'} />}
      footer={
        <Button
          title="Save address"
          loading={saveMutation.isPending}
          disabledReason={!isOnline && 'Connect to save this address.'}
          onPress={submitForm}
        />
      }
    >
      <AddressLabelField form={form} />
      <AddressFields form={form} />
      <LocationPinCard form={form} />
      {address && <DeleteAddressButton address={address} onDeleted={handleDeleted} />}
    </Screen>
  );
}
