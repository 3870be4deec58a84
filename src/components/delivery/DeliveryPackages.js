import {
  formatCount,
  formatDateTime,
  formatParcelTitle,
  formatWeight,
  joinDetails,
} from '../../utils/format';
import { Card } from '../base/Card';
import { DetailRow } from '../base/DetailRow';
import { ListRow } from '../base/ListRow';
import { Section } from '../layout/Section';
import { ServiceIconTile } from '../packages/ServiceIconTile';
import { formatFee } from './deliveryFormat';
import { ExpandableListCard } from './ExpandableListCard';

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
            <ListRow
              key={parcel.id}
              leading={<ServiceIconTile origin={parcel.origin} mode={parcel.mode} />}
              title={formatParcelTitle(parcel)}
              subtitle={joinDetails(formatWeight(parcel.weightLb), parcel.trackingNumber)}
              onPress={() => onOpenPackage(parcel.id)}
            />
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
