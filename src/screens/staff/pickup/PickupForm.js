import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { formatActiveBooking } from '../../../components/delivery/deliveryFormat';
import {
  PackageChecklist,
  useSelectedPackageIds,
} from '../../../components/delivery/PackageChecklist';
import { RecipientField } from '../../../components/delivery/RecipientField';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { useCollectPackages } from '../../../hooks/readyPackages';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatCount, formatParcelSize, joinDetails } from '../../../utils/format';
import { IdentityCard } from './IdentityCard';

function formatSubtitle(parcel) {
  const details = joinDetails(
    formatParcelSize(parcel),
    parcel.branch?.name,
    formatActiveBooking(parcel),
  );
  return `${parcel.trackingNumber}\n${details}`;
}

/**
 * @param {object} props Other props go to the Screen.
 * @param {import('../../../services/schema').User} props.customer
 * @param {import('../../../services/schema').Package[]} props.packages
 * @param {(result: import('./PickupResult').Result) => void} props.onCollected
 */
export function PickupForm({ customer, packages, onCollected, ...screenProps }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { packageIds: [], recipientName: '' } });
  const packageIds = useSelectedPackageIds(form.control, packages);
  useLeaveGuard(form.formState.isDirty && packages.length > 0);
  const collectMutation = useCollectPackages();
  const submitForm = useFormSubmit(form, collectMutation, {
    toVariables: ({ recipientName }) => ({ packageIds, recipientName }),
    onSuccess: (batch, { recipientName }) => onCollected({ ...batch, packages, recipientName }),
  });

  if (packages.length === 0) {
    return (
      <Screen {...screenProps}>
        <IdentityCard customer={customer} />
        <EmptyState
          title="Nothing to collect"
          message="None of this customer’s packages is ready for pickup."
          actionLabel="See their packages"
          onAction={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        />
      </Screen>
    );
  }

  const hasSelection = packageIds.length > 0;
  const hasBookedSelection = packages.some(
    ({ id, delivery }) => delivery?.active && packageIds.includes(id),
  );
  const disabledReason = isOnline
    ? !hasSelection && 'Tick each package that you hand over.'
    : 'Connect to record a pickup.';
  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          title={
            hasSelection ? `Hand over ${formatCount(packageIds.length, 'package')}` : 'Hand over'
          }
          loading={collectMutation.isPending}
          disabledReason={disabledReason}
          onPress={submitForm}
        />
      }
    >
      <IdentityCard customer={customer} />
      <PackageChecklist
        control={form.control}
        packages={packages}
        formatSubtitle={formatSubtitle}
      />
      {hasBookedSelection && (
        <Banner
          tone="warning"
          message="A package that is collected comes off its booked delivery."
        />
      )}
      <RecipientField form={form} label="Collected by" customerName={customer.fullName} />
    </Screen>
  );
}
