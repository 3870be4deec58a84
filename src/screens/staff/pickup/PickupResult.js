import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { CheckMark } from '../../../components/base/CheckMark';
import { ListRow } from '../../../components/base/ListRow';
import { ExpandableListCard } from '../../../components/base/ExpandableListCard';
import { ParcelRow } from '../../../components/delivery/ParcelRow';
import { SuccessSummary } from '../../../components/feedback/SuccessSummary';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { formatCount } from '../../../utils/format';

/** @import { BatchResult, Package } from '../../../services/schema' */

/** @typedef {BatchResult & { packages: Package[], recipientName: string }} Result */

/** @param {{ header: React.ReactNode, result: Result }} props */
export function PickupResult({
  header,
  result: { updatedIds, failures, packages, recipientName },
}) {
  const navigation = useNavigation();
  const collectedPackages = packages.filter(({ id }) => updatedIds.includes(id));
  return (
    <Screen header={header} footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
      {failures.length > 0 && (
        <>
          <Banner
            tone="danger"
            title={`Don’t hand over ${formatCount(failures.length, 'package')}`}
            message="The pickup wasn’t recorded for what is listed below."
          />
          <ExpandableListCard items={failures} renderRow={renderFailure} />
        </>
      )}
      {collectedPackages.length > 0 && (
        <>
          <SuccessSummary
            title={`${formatCount(collectedPackages.length, 'package')} handed over`}
            message={`Collected by ${recipientName.trim()}`}
          />
          <ExpandableListCard
            items={collectedPackages}
            renderRow={(parcel) => (
              <ParcelRow key={parcel.id} parcel={parcel} trailing={<CheckMark checked />} />
            )}
          />
        </>
      )}
      {collectedPackages.length === 0 && failures.length === 0 && (
        <EmptyState
          illustration="done"
          title="Already collected"
          message="These packages were recorded as collected a moment ago."
        />
      )}
    </Screen>
  );
}

function renderFailure({ packageId, trackingNumber, message }) {
  return (
    <ListRow
      key={packageId}
      icon="alert-circle-outline"
      tone="danger"
      title={trackingNumber}
      subtitle={message}
    />
  );
}
