import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/base/Banner';
import { ListRow } from '../../../components/base/ListRow';
import { ExpandableListCard } from '../../../components/base/ExpandableListCard';
import { Stack } from '../../../components/layout/Stack';
import { formatCount } from '../../../utils/format';

/** @typedef {import('../../../services/schema').BatchResult['failures']} Failures */

function groupByCode(failures) {
  const codes = new Set(failures.map(({ code }) => code));
  return [...codes].map((code) => failures.filter((failure) => failure.code === code));
}

/**
 * The refused packages of a batch, under one banner for each reason. A row opens its package.
 * @param {{ failures: Failures, renderActions?: (group: Failures) => React.ReactNode }} props
 */
export function RefusalGroups({ failures, renderActions }) {
  const navigation = useNavigation();

  const renderFailure = ({ packageId, trackingNumber }) => (
    <ListRow
      key={packageId}
      icon="close"
      tone="danger"
      title={trackingNumber || 'Deleted package'}
      onPress={
        trackingNumber ? () => navigation.push('StaffPackageDetail', { packageId }) : undefined
      }
    />
  );

  return groupByCode(failures).map((group) => (
    <Stack key={group[0].code} gap="sm">
      <Banner
        tone="danger"
        title={group[0].message}
        message={`${formatCount(group.length, 'package')} refused`}
      />
      {renderActions?.(group)}
      <ExpandableListCard items={group} renderRow={renderFailure} />
    </Stack>
  ));
}
