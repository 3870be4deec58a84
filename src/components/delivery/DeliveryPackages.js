import { formatCount, formatDateTime } from '../../utils/format';
import { Card } from '../base/Card';
import { DetailRow } from '../base/DetailRow';
import { Section } from '../layout/Section';
import { formatFee } from './deliveryFormat';
import { ExpandableListCard } from './ExpandableListCard';
import { ParcelRow } from './ParcelRow';

/**
 * The packages and the fee of a delivery.
 * @param {{ delivery: import('../../services/schema').DeliveryRequest, onOpenPackage: (packageId: string) => void }} props
 */
export function DeliveryPackages({ delivery, onOpenPackage }) {
  return (
    <Section title={formatCount(delivery.packages.length, 'package')}>
      {delivery.packages.length > 0 && (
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
