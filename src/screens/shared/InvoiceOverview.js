import { Banner } from '../../components/base/Banner';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { DocumentRow } from '../../components/files/DocumentRow';
import { ServiceIconTile } from '../../components/packages/ServiceIconTile';
import { useSession } from '../../context/SessionContext';
import { formatParcelTitle, joinDetails } from '../../utils/format';

/**
 * The package that an invoice is for, with its current invoice and the state of the review.
 * @param {{ parcel: import('../../services/schema').Package }} props
 */
export function InvoiceOverview({ parcel }) {
  const { user } = useSession();
  const ownerName = user.id !== parcel.userId && parcel.customer?.fullName;
  return (
    <>
      <ReviewBanner parcel={parcel} />
      <ListCard>
        <ListRow
          leading={<ServiceIconTile origin={parcel.origin} mode={parcel.mode} />}
          title={formatParcelTitle(parcel)}
          subtitle={joinDetails(ownerName || parcel.store, parcel.trackingNumber)}
        />
        {parcel.invoice && <DocumentRow document={parcel.invoice} />}
      </ListCard>
    </>
  );
}

function ReviewBanner({ parcel: { invoiceStatus, invoiceRejectReason } }) {
  switch (invoiceStatus) {
    case 'rejected':
      return (
        <Banner tone="danger" title="The last invoice was rejected" message={invoiceRejectReason} />
      );
    case 'submitted':
      return <Banner title="We’re checking this invoice" message="A new file replaces it." />;
    case 'approved':
      return (
        <Banner
          tone="warning"
          title="This invoice is already approved"
          message="A new file replaces it and has to be checked again."
        />
      );
    default:
      return null;
  }
}
