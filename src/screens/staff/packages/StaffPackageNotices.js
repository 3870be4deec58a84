import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/base/Banner';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { getParcelStatusDisplay } from '../../../constants/packageStatus';
import { useSession } from '../../../context/SessionContext';

/**
 * What a package is waiting for. A notice that staff can resolve opens the screen that does.
 * @param {{ parcel: import('../../../services/schema').Package }} props
 */
export function StaffPackageNotices({ parcel }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { label, tone, icon } = getParcelStatusDisplay(parcel);
  const statusNotice = (
    <Banner tone={tone} icon={icon} title={label} message={parcel.events.at(-1)?.note} />
  );
  const openScreen = (name) => navigation.navigate(name, { packageId: parcel.id });

  if (parcel.closedAt) return statusNotice;

  return (
    <>
      {parcel.status !== parcel.mainStatus && statusNotice}
      {parcel.status === 'exception' && user.role === 'admin' && (
        <ListCard>
          <ListRow
            tone="neutral"
            icon="close-circle-outline"
            title="Close as lost, returned or seized"
            onPress={() => openScreen('ClosePackage')}
          />
        </ListCard>
      )}
      {parcel.status === 'prealerted' && (
        <Banner
          icon="time"
          title="Not received yet"
          message="Scan it in Receive when it reaches the warehouse."
        />
      )}
      {!parcel.customer && (
        <Banner
          tone="danger"
          icon="help-circle"
          title="Find the owner"
          message={
            parcel.accountNumber
              ? `No customer has the label’s account, ${parcel.accountNumber}.`
              : 'The label had no account number.'
          }
          onPress={() => openScreen('AssignOwner')}
        />
      )}
      {parcel.invoiceStatus === 'submitted' && (
        <Banner
          icon="document-text"
          title="Review the invoice"
          message="It needs approval before the package can be ready."
          onPress={() => openScreen('InvoiceReview')}
        />
      )}
      {parcel.customer && parcel.needsInvoice && (
        <Banner
          tone="warning"
          icon="document-text"
          title="Invoice needed"
          message="Upload it for the customer."
          onPress={() => openScreen('InvoiceUpload')}
        />
      )}
    </>
  );
}
