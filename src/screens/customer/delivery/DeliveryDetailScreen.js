import { Button } from '../../../components/base/Button';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { DeliveryAddressCard } from '../../../components/delivery/DeliveryAddressCard';
import { DeliveryDetailFrame } from '../../../components/delivery/DeliveryDetailFrame';
import { DeliveryPackages } from '../../../components/delivery/DeliveryPackages';
import { ProofPhoto } from '../../../components/delivery/ProofPhoto';
import { Section } from '../../../components/layout/Section';
import { useDelivery } from '../../../hooks/deliveries';
import { BookAgainButton } from './BookAgainButton';
import { CancelDeliveryButton } from './CancelDeliveryButton';
import { DeliveryStatusBanner } from './DeliveryStatusBanner';

function renderFooter(delivery) {
  const { status, packages } = delivery;
  if (status === 'requested' || status === 'scheduled')
    return <CancelDeliveryButton delivery={delivery} />;
  if (status !== 'failed' && status !== 'cancelled') return null;

  if (packages.some((parcel) => parcel.status === 'ready_for_pickup'))
    return <BookAgainButton delivery={delivery} />;
  if (status === 'failed' && !delivery.returnedAt) {
    return (
      <Button
        title="Book again"
        icon="refresh"
        disabledReason="You can book once your packages are back at the branch."
      />
    );
  }
  return null;
}

/** Params: `deliveryRequestId`. */
export function DeliveryDetailScreen({ navigation, route }) {
  const query = useDelivery(route.params.deliveryRequestId);
  return (
    <DeliveryDetailFrame query={query} renderFooter={renderFooter}>
      {(delivery) => (
        <>
          <DeliveryStatusBanner delivery={delivery} />
          <ProofPhoto delivery={delivery} />
          <Section title="Address">
            <DeliveryAddressCard address={delivery.address} />
          </Section>
          <DeliveryPackages
            delivery={delivery}
            onOpenPackage={(packageId) => navigation.navigate('PackageDetail', { packageId })}
          />
          <ListCard>
            <ListRow
              icon="chatbubbles-outline"
              tone="violet"
              title="Need help with this delivery?"
              subtitle="Message our team"
              onPress={() => navigation.popTo('Tabs', { screen: 'Support' })}
            />
          </ListCard>
        </>
      )}
    </DeliveryDetailFrame>
  );
}
