import { Banner } from '../../../../components/base/Banner';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { ErrorState } from '../../../../components/feedback/ErrorState';
import { PackageFiles } from '../../../../components/files/PackageFiles';
import { Header } from '../../../../components/layout/Header';
import { Screen } from '../../../../components/layout/Screen';
import { Section } from '../../../../components/layout/Section';
import { usePackage } from '../../../../hooks/packages';
import { ChargesSection } from './ChargesSection';
import { HandoverSection } from './HandoverSection';
import { NextActionButton } from './NextActionButton';
import { buildNotices } from './notices';
import { PackageActions } from './PackageActions';
import { PackageDetailSkeleton } from './PackageDetailSkeleton';
import { PackageFacts } from './PackageFacts';
import { PackageHeader } from './PackageHeader';
import { PackageOverview } from './PackageOverview';
import { TimelineSection } from './TimelineSection';

export function PackageDetailScreen({ navigation, route }) {
  const { data: parcel, error, refetch, dataUpdatedAt } = usePackage(route.params.packageId);
  const isNotFound = error?.status === 404;

  function renderUnavailableState() {
    if (!error) return <PackageDetailSkeleton />;
    if (!isNotFound) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        illustration="search"
        title="This package is no longer here"
        message="Its pre-alert was deleted, or we combined it with a package that we received."
        actionLabel="See my packages"
        onAction={() =>
          navigation.popTo('Tabs', { screen: 'Packages', params: { statusGroup: 'all' } })
        }
      />
    );
  }

  if (!parcel || isNotFound) {
    return <Screen header={<Header back title="Package" />}>{renderUnavailableState()}</Screen>;
  }
  return (
    <Screen
      header={<PackageHeader parcel={parcel} />}
      footer={<NextActionButton parcel={parcel} />}
      onRefresh={refetch}
      updatedAt={dataUpdatedAt}
    >
      {buildNotices(parcel, () => navigation.navigate('PickupPass')).map((notice) => (
        <Banner key={notice.title} {...notice} />
      ))}
      {/* A push can change `packageId` in place, and an open editor must not follow it. */}
      <PackageOverview key={parcel.id} parcel={parcel} />
      <TimelineSection parcel={parcel} />
      {!parcel.closedAt && <ChargesSection parcel={parcel} />}
      {!parcel.closedAt && <HandoverSection parcel={parcel} />}
      <Section title="Paperwork">
        <PackageFiles parcel={parcel} />
      </Section>
      <PackageFacts parcel={parcel} />
      <PackageActions parcel={parcel} />
    </Screen>
  );
}
