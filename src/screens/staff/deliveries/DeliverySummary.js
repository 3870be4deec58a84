import { StyleSheet } from 'react-native';
import { IconText } from '../../../components/base/IconText';
import { Text } from '../../../components/base/Text';
import { AddressDirections } from '../../../components/delivery/AddressDirections';
import { formatPackagesAndFee, formatStreet } from '../../../components/delivery/deliveryFormat';
import { DeliveryStatusPill } from '../../../components/delivery/DeliveryStatusPill';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { joinDetails } from '../../../utils/format';
import { formatTime } from '../../../utils/formatDate';

/** Who a delivery is for, where it goes and what it carries. */
export function DeliverySummary({ delivery }) {
  const { customer, address, status } = delivery;
  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between" style={styles.heading}>
        <Text variant="label">{customer.companyName || customer.fullName}</Text>
        <DeliveryStatusPill status={status} />
      </Row>
      <IconText icon="location-outline">{formatStreet(address)}</IconText>
      {!delivery.completedAt && <AddressDirections address={address} />}
      <IconText icon="cube-outline">{formatPackagesAndFee(delivery)}</IconText>
      {status === 'delivered' && (
        <IconText icon="checkmark-done-outline" color="success">
          Received by {delivery.recipientName} at {formatTime(delivery.completedAt)}
        </IconText>
      )}
      {status === 'failed' && (
        <IconText icon="alert-circle-outline" color="danger">
          {joinDetails(delivery.reason, delivery.returnedAt && 'Returned to the branch')}
        </IconText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: 2 } });
