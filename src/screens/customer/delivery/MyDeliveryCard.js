import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/base/Card';
import { Divider } from '../../../components/base/Divider';
import { Icon } from '../../../components/base/Icon';
import { IconText } from '../../../components/base/IconText';
import { ProgressSegments } from '../../../components/base/ProgressSegments';
import { Text } from '../../../components/base/Text';
import { DateTile } from '../../../components/delivery/DateTile';
import {
  formatPackagesAndFee,
  formatSlot,
  formatStreet,
} from '../../../components/delivery/deliveryFormat';
import { DeliveryStatusPill } from '../../../components/delivery/DeliveryStatusPill';
import { listDeliverySteps } from '../../../components/delivery/deliverySteps';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { DELIVERY_STATUSES } from '../../../constants/deliveryStatus';
import { joinDetails } from '../../../utils/format';
import { formatDate } from '../../../utils/formatDate';

function getNote({ status, recipientName, reason, allowedActions, cancelDeadline }) {
  if (allowedActions.includes('cancel'))
    return `You can cancel until ${formatDate(cancelDeadline)}`;
  return status === 'delivered' ? `Received by ${recipientName}` : reason;
}

export function MyDeliveryCard({ delivery }) {
  const navigation = useNavigation();
  const { status, address } = delivery;
  const { tone } = DELIVERY_STATUSES[status];
  const steps = listDeliverySteps(status);
  const note = getNote(delivery);
  return (
    <Card onPress={() => navigation.navigate('DeliveryDetail', { deliveryRequestId: delivery.id })}>
      <Row>
        <DateTile date={delivery.slotDate} tone={tone} />
        <Stack grow gap="none">
          <Text variant="label">{formatSlot(delivery)}</Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinDetails(address.label, formatStreet(address))}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      {!delivery.completedAt && (
        <ProgressSegments value={steps.indexOf(status) + 1} total={steps.length} />
      )}
      <Row wrap gap="xs" justify="space-between">
        <DeliveryStatusPill status={status} />
        {status !== 'cancelled' && (
          <Text variant="secondary" color="textMuted">
            {formatPackagesAndFee(delivery)}
          </Text>
        )}
      </Row>
      {Boolean(note) && (
        <>
          <Divider />
          <IconText icon="information-circle-outline">{note}</IconText>
        </>
      )}
    </Card>
  );
}
