import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { CustomerRow } from '../../../components/customers/CustomerRow';
import { DELIVERY_STATUSES } from '../../../constants/deliveryStatus';
import { MODES } from '../../../constants/services';
import { joinDetails } from '../../../utils/format';
import { formatDate, formatRelativeDay } from '../../../utils/formatDate';

/**
 * The customer, manifest and delivery of a package, each of which opens its own screen.
 * @param {{ parcel: import('../../../services/schema').Package }} props
 */
export function PackageLinks({ parcel }) {
  const navigation = useNavigation();
  const { customer, manifestId, expectedArrivalDate, delivery } = parcel;
  if (!customer && !manifestId) return null;

  return (
    <ListCard>
      {customer && (
        <CustomerRow
          customer={customer}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        />
      )}
      {manifestId && (
        <ListRow
          icon={MODES[parcel.mode].icon}
          tone="info"
          title={parcel.manifestReference}
          subtitle={joinDetails(
            'Manifest',
            expectedArrivalDate && `Arrives ${formatDate(expectedArrivalDate)}`,
          )}
          onPress={() => navigation.navigate('ManifestDetail', { manifestId })}
        />
      )}
      {delivery && (
        <ListRow
          icon="car-outline"
          tone="violet"
          title={`Delivery to ${delivery.addressLabel}`}
          subtitle={joinDetails(
            DELIVERY_STATUSES[delivery.status].label,
            formatRelativeDay(delivery.slotDate),
          )}
          onPress={() => navigation.navigate('DeliveryDetail', { deliveryRequestId: delivery.id })}
        />
      )}
    </ListCard>
  );
}
