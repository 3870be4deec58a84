import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { PackageFiles } from '../../../components/files/PackageFiles';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { RoutePicture } from '../../../components/packages/RoutePicture';
import { Timeline } from '../../../components/packages/Timeline';
import { usePackage } from '../../../hooks/packages';
import { copyText } from '../../../utils/copyText';
import { formatParcelTitle } from '../../../utils/format';
import { CorrectionHistory } from './CorrectionHistory';
import { PackageLinks } from './PackageLinks';
import { PhotoSection } from './PhotoSection';
import { ReceiptDetails } from './ReceiptDetails';
import { StaffPackageNotices } from './StaffPackageNotices';
import { StatusActions } from './StatusActions';

export function StaffPackageDetailScreen({ navigation, route }) {
  const packageQuery = usePackage(route.params.packageId);
  const parcel = packageQuery.data;
  const isNotFound = packageQuery.error?.status === 404;

  if (!parcel || isNotFound) {
    return (
      <Screen header={<Header back title="Package" />}>
        {isNotFound ? (
          <EmptyState
            illustration="search"
            title="This package is no longer here"
            message="Its pre-alert was deleted, or it was combined with another package."
            actionLabel="Go back"
            onAction={() => navigation.goBack()}
          />
        ) : (
          <QueryView query={packageQuery} skeleton={<CardListSkeleton detailed />} />
        )}
      </Screen>
    );
  }

  const isEditable = parcel.receivedAt !== null && parcel.closedAt === null;
  const hasFiles = parcel.invoice !== null || parcel.documents.length > 0;
  const header = (
    <Header
      back
      title={formatParcelTitle(parcel)}
      subtitle={parcel.trackingNumber}
      actions={
        <HeaderButton
          icon="copy-outline"
          label="Copy tracking number"
          onPress={() => copyText(parcel.trackingNumber, 'Tracking number')}
        />
      }
    >
      <RoutePicture parcel={parcel} />
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={isEditable && <StatusActions parcel={parcel} />}
      updatedAt={packageQuery.dataUpdatedAt}
      onRefresh={packageQuery.refetch}
    >
      <StaffPackageNotices parcel={parcel} />
      <PackageLinks parcel={parcel} />
      <ReceiptDetails parcel={parcel} isEditable={isEditable} />
      <Section title="Timeline">
        <Timeline events={parcel.events} origin={parcel.origin} closedAt={parcel.closedAt} />
      </Section>
      {parcel.customer && (hasFiles || parcel.acceptsUploads) && <PackageFiles parcel={parcel} />}
      <PhotoSection parcel={parcel} isEditable={isEditable} />
      <CorrectionHistory packageId={parcel.id} />
    </Screen>
  );
}
