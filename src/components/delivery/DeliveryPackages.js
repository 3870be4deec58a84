import { formatCount } from '../../utils/format';
import { formatDateTime } from '../../utils/formatDate';
import { Card } from '../base/Card';
import { DetailRow } from '../base/DetailRow';
import { Section } from '../layout/Section';
import { formatFee } from './deliveryFormat';
import { ExpandableListCard } from '../base/ExpandableListCard';
import { ParcelRow } from './ParcelRow';

/**
 * The packages and the fee of a delivery.
 * @param {{ delivery: import('../../services/schema').DeliveryRequest, onOpenPackage: (packageId: string) => void }} props
 */
export function DeliveryPackages({ delivery, onOpenPackage }) {
  // A request that was cancelled because its packages were collected has none left.
  const packageCount = delivery.packages.length;
  return (
    <Section title={packageCount > 0 ? formatCount(packageCount, 'package') : 'Booking'}>
      {packageCount > 0 && (
        <ExpandableListCard
          items={delivery.packages}
          renderRow={(parcel) => (
            <ParcelRow key={parcel.id} parcel={parcel} onPress={() => onOpenPackage(parcel.id)} />
          )}
        />
      )}
      <Card>
        <DetailRow label="Booked" value={formatDateTime(delivery.createdAt)} />
        {delivery.status !== 'cancelled' && (
          <DetailRow emphasized label="Delivery fee" value={formatFee(delivery.feeJmd)} />
        )}
      </Card>
    </Section>
  );
}
