import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../../components/base/ListCard';
import { ListRow } from '../../../../components/base/ListRow';
import { Section } from '../../../../components/layout/Section';
import { DELIVERY_STATUSES } from '../../../../constants/deliveryStatus';
import { isSentToAddress } from '../../../../utils/parcelDestination';
import { formatHours, joinDetails } from '../../../../utils/format';
import { PACKAGE_ACTIONS } from './nextAction';
import { formatDeliverySlot } from './notices';

/** The latest delivery request of a package, and its branch unless that request supersedes it. */
export function HandoverSection({ parcel }) {
  const navigation = useNavigation();
  const { delivery, branch } = parcel;
  const isPickup = !isSentToAddress(parcel);
  if (!delivery && !branch) return null;

  return (
    <Section title={isPickup ? 'Pickup' : 'Delivery'}>
      <ListCard>
        {isPickup && branch && (
          <ListRow
            title={`${branch.name}, ${branch.parish}`}
            subtitle={formatHours(branch.hours)}
            icon="storefront-outline"
          />
        )}
        {parcel.isBookable && (
          <ListRow
            title="Show pickup pass"
            subtitle="We scan it at the counter"
            icon="qr-code-outline"
            tone="warning"
            onPress={() => navigation.navigate('PickupPass')}
          />
        )}
        {delivery && (
          <ListRow
            title={`Delivery to ${delivery.addressLabel}`}
            subtitle={joinDetails(
              DELIVERY_STATUSES[delivery.status].label,
              formatDeliverySlot(delivery),
            )}
            icon="car-outline"
            tone={DELIVERY_STATUSES[delivery.status].tone}
            onPress={() => PACKAGE_ACTIONS.viewDelivery.openScreen(navigation, parcel)}
          />
        )}
      </ListCard>
    </Section>
  );
}
