import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { ListRow } from '../../../components/base/ListRow';
import { formatOwner } from '../../../components/customers/formatOwner';
import { ExpandableListCard } from '../../../components/base/ExpandableListCard';
import { SuccessSummary } from '../../../components/feedback/SuccessSummary';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { PACKAGE_STATUSES } from '../../../constants/packageStatus';
import { usePackageSnapshot } from '../../../hooks/staffPackages';
import { formatCount, formatNumber } from '../../../utils/format';
import { RefusalActions } from './RefusalActions';
import { RefusalGroups } from './RefusalGroups';

/** @typedef {import('../../../services/schema').BatchResult & { status: string, packageCount: number }} Outcome */

const renderRefusalActions = (failures) => <RefusalActions failures={failures} />;
const renderUpdatedPackage = (packageId) => (
  <UpdatedPackageRow key={packageId} packageId={packageId} />
);

/**
 * A whole screen with what a batch moved and what it refused.
 * @param {{ outcome: Outcome }} props
 */
export function BatchOutcome({ outcome: { updatedIds, failures, status, packageCount } }) {
  const navigation = useNavigation();
  const { label } = PACKAGE_STATUSES[status];
  const unchangedCount = packageCount - updatedIds.length - failures.length;
  const hasUpdates = updatedIds.length > 0;

  return (
    <Screen
      header={
        <Header back title={hasUpdates ? 'Status updated' : 'Nothing moved'} subtitle={label} />
      }
      footer={<Button title="Done" onPress={() => navigation.goBack()} />}
    >
      {hasUpdates && (
        <SuccessSummary
          title={`${formatCount(updatedIds.length, 'package')} moved`}
          message={
            failures.length > 0
              ? `${formatNumber(failures.length)} couldn’t move. See why below.`
              : `The status is now “${label}”.`
          }
        />
      )}
      <RefusalGroups failures={failures} renderActions={renderRefusalActions} />
      {unchangedCount > 0 && (
        <Banner message={`${formatCount(unchangedCount, 'package')} already had this status.`} />
      )}
      {hasUpdates && (
        <Section title="Moved">
          <ExpandableListCard items={updatedIds} renderRow={renderUpdatedPackage} />
        </Section>
      )}
    </Screen>
  );
}

function UpdatedPackageRow({ packageId }) {
  const navigation = useNavigation();
  const { data: parcel, isPending } = usePackageSnapshot(packageId);
  const placeholder = isPending ? 'Loading…' : 'Open it for details';

  return (
    <ListRow
      icon="checkmark"
      tone="success"
      title={parcel?.trackingNumber ?? 'Package'}
      subtitle={parcel ? formatOwner(parcel) : placeholder}
      onPress={() => navigation.push('StaffPackageDetail', { packageId })}
    />
  );
}
