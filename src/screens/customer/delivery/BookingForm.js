import { useNavigation, useRoute } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import {
  PackageChecklist,
  useSelectedPackageIds,
} from '../../../components/delivery/PackageChecklist';
import { Screen } from '../../../components/layout/Screen';
import { useBookDelivery, useDeliveryOptions } from '../../../hooks/deliveries';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { formatParcelSize, joinDetails } from '../../../utils/format';
import { AddressSection } from './AddressSection';
import { BookingFooter } from './BookingFooter';
import { SlotSection } from './SlotSection';

const formatSubtitle = (parcel) => joinDetails(formatParcelSize(parcel), parcel.branch?.name);

/**
 * @param {object} props Other props go to the Screen.
 * @param {import('../../../services/schema').Package[]} props.packages
 * @param {import('../../../services/schema').Address[]} props.addresses
 * @param {import('../../../services/schema').DeliveryOptions} props.options
 */
export function BookingForm({ packages, addresses, options, ...screenProps }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const form = useForm({
    defaultValues: {
      packageIds: params?.packageIds ?? packages.map(({ id }) => id),
      slotDate: options.bookableDates[0] ?? '',
      slotWindow: 'am',
    },
  });
  const { control } = form;
  const packageIds = useSelectedPackageIds(control, packages);
  const slotDate = useWatch({ control, name: 'slotDate' });
  // The address is a route param, because AddressForm sets it when it returns.
  const address = addresses.find(({ id }) => id === params?.addressId) ?? addresses[0];
  const quoteQuery = useDeliveryOptions(address?.id);
  const feeJmd = quoteQuery.data?.feeJmd;

  const bookMutation = useBookDelivery();
  const submitForm = useFormSubmit(form, bookMutation, {
    toVariables: (values) => ({ ...values, packageIds, addressId: address.id, feeJmd }),
    onSuccess: (delivery) => navigation.replace('DeliveryBooked', { delivery }),
    errorHandlers: { fee_changed: ({ message }) => form.setError('root.fee', { message }) },
  });

  function selectAddress(addressId) {
    form.clearErrors('root.fee');
    navigation.setParams({ addressId });
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <BookingFooter
          packageCount={packageIds.length}
          address={address}
          quoteQuery={quoteQuery}
          cancelDeadline={options.cancelDeadlines[slotDate]}
          feeWarning={form.formState.errors.root?.fee?.message}
          isBooking={bookMutation.isPending}
          onConfirm={submitForm}
        />
      }
    >
      <PackageChecklist control={control} packages={packages} formatSubtitle={formatSubtitle} />
      <AddressSection
        addresses={addresses}
        address={address}
        isServed={feeJmd !== null}
        onSelect={selectAddress}
      />
      <SlotSection form={form} bookableDates={options.bookableDates} />
    </Screen>
  );
}
