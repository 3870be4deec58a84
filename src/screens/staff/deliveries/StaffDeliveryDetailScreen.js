import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/base/Avatar';
import { Button } from '../../../components/base/Button';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { DeliveryAddressCard } from '../../../components/delivery/DeliveryAddressCard';
import { DeliveryDetailFrame } from '../../../components/delivery/DeliveryDetailFrame';
import { formatCoordinates } from '../../../components/delivery/deliveryFormat';
import { DeliveryOutcomeBanner } from '../../../components/delivery/DeliveryOutcomeBanner';
import { DeliveryPackages } from '../../../components/delivery/DeliveryPackages';
import { ProofPhoto } from '../../../components/delivery/ProofPhoto';
import { Section } from '../../../components/layout/Section';
import { useDelivery } from '../../../hooks/deliveries';
import { copyText } from '../../../utils/copyText';
import { formatPhone, joinDetails } from '../../../utils/format';
import { CallCustomerButton } from './CallCustomerButton';
import { DeliveryActionBar } from './DeliveryActionBar';

/** Params: `deliveryRequestId`. */
export function StaffDeliveryDetailScreen({ navigation, route }) {
  const { deliveryRequestId } = route.params;
  const query = useDelivery(deliveryRequestId);

  function renderFooter(delivery) {
    if (delivery.allowedActions.length > 0) return <DeliveryActionBar delivery={delivery} />;
    if (delivery.status !== 'delivered') return null;
    return (
      <Button
        variant="soft"
        icon="camera-outline"
        title={delivery.photoUrl ? 'Replace photo' : 'Add photo'}
        onPress={() => navigation.navigate('CompleteDelivery', { deliveryRequestId })}
      />
    );
  }

  return (
    <DeliveryDetailFrame query={query} renderFooter={renderFooter}>
      {(delivery) => <StaffDeliveryDetails delivery={delivery} />}
    </DeliveryDetailFrame>
  );
}

function StaffDeliveryDetails({ delivery }) {
  const navigation = useNavigation();
  const { customer, address, allowedActions } = delivery;
  return (
    <>
      <DeliveryOutcomeBanner delivery={delivery} />
      <ListCard>
        <ListRow
          leading={<Avatar name={customer.fullName} />}
          title={customer.fullName}
          subtitle={joinDetails(
            customer.companyName,
            customer.accountNumber,
            formatPhone(customer.phone),
          )}
          action={allowedActions.length === 0 && <CallCustomerButton customer={customer} />}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        />
      </ListCard>
      <ProofPhoto delivery={delivery} />
      <Section title="Address">
        <DeliveryAddressCard address={address}>
          {address.lat !== null && (
            <Button
              compact
              variant="neutral"
              icon="copy-outline"
              title="Copy coordinates"
              onPress={() => copyText(formatCoordinates(address), 'Coordinates')}
            />
          )}
        </DeliveryAddressCard>
      </Section>
      <DeliveryPackages
        delivery={delivery}
        onOpenPackage={(packageId) => navigation.navigate('StaffPackageDetail', { packageId })}
      />
    </>
  );
}
