import { View } from 'react-native';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { DetailRow } from '../../../components/base/DetailRow';
import { Text } from '../../../components/base/Text';
import { formatFee } from '../../../components/delivery/deliveryFormat';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatDate } from '../../../utils/formatDate';

function getDisabledReason({ isOnline, packageCount, address, feeJmd, cancelDeadline }) {
  if (!isOnline) return 'Connect to book a delivery.';
  if (packageCount === 0) return 'Choose at least one package.';
  if (!address) return 'Add an address to see the fee.';
  if (feeJmd === null) return 'Choose an address in another parish.';
  if (!cancelDeadline) return 'Choose an available date.';
  return null;
}

/** The fee and the main button of a BookingForm. Only a bookable date has a `cancelDeadline`. */
export function BookingFooter({
  packageCount,
  address,
  quoteQuery,
  cancelDeadline,
  feeWarning,
  isBooking,
  onConfirm,
}) {
  const isOnline = useIsOnline();
  const feeJmd = quoteQuery.data?.feeJmd;
  return (
    <>
      {feeWarning && (
        <View accessible role="alert">
          <Banner tone="warning" message={feeWarning} />
        </View>
      )}
      {feeJmd !== null && (
        <DetailRow
          emphasized
          label="Delivery fee"
          hint={cancelDeadline && `You can cancel until ${formatDate(cancelDeadline)}`}
        >
          <QuotedFee query={quoteQuery} />
        </DetailRow>
      )}
      <Button
        title="Confirm delivery"
        loading={isBooking}
        disabled={feeJmd === undefined}
        disabledReason={getDisabledReason({
          isOnline,
          packageCount,
          address,
          feeJmd,
          cancelDeadline,
        })}
        onPress={onConfirm}
      />
    </>
  );
}

function QuotedFee({ query }) {
  if (query.data) return <Text variant="heading">{formatFee(query.data.feeJmd)}</Text>;
  if (query.isFetching) return <Text color="textMuted">Checking…</Text>;
  return (
    <Button variant="link" icon="refresh" title="Reload fee" onPress={() => query.refetch()} />
  );
}
