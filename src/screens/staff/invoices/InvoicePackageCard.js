import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/base/ListCard';
import { formatOwner } from '../../../components/customers/formatOwner';
import { ParcelRow } from '../../../components/delivery/ParcelRow';
import { joinDetails } from '../../../utils/format';
import { formatElapsed } from '../../../utils/formatDate';

/**
 * What the reviewer checks an invoice against. It opens the package.
 * @param {{ parcel: import('../../../services/schema').Package }} props
 */
export function InvoicePackageCard({ parcel }) {
  const navigation = useNavigation();
  const lines = [
    formatOwner(parcel),
    joinDetails(parcel.store, parcel.trackingNumber),
    `Uploaded ${formatElapsed(parcel.invoice.uploadedAt)} ago`,
  ];

  return (
    <ListCard>
      <ParcelRow
        parcel={parcel}
        subtitle={lines.join('\n')}
        onPress={() => navigation.push('StaffPackageDetail', { packageId: parcel.id })}
      />
    </ListCard>
  );
}
