import { ListRow } from '../../../components/base/ListRow';
import { Pill } from '../../../components/base/Pill';
import { ExpandableListCard } from '../../../components/base/ExpandableListCard';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { formatNumber } from '../../../utils/format';

const OUTCOME_DISPLAYS = {
  pending: { icon: 'time-outline', tone: 'neutral' },
  added: { icon: 'checkmark', tone: 'success' },
  duplicate: { icon: 'repeat', tone: 'info' },
  refused: { icon: 'close', destructive: true },
};

const renderScan = ({ id, barcode, outcome, message }) => (
  <ListRow key={id} {...OUTCOME_DISPLAYS[outcome]} title={message} subtitle={barcode} />
);

/** @param {{ scans: import('./useManifestScans').Scan[] }} props */
export function ScanResults({ scans }) {
  if (scans.length === 0) {
    return (
      <EmptyState
        title="Scan the first box"
        message="Each box joins the manifest as you scan it. There is nothing to tap in between."
      />
    );
  }

  const countScans = (outcome) => scans.filter((scan) => scan.outcome === outcome).length;
  const refusedCount = countScans('refused');

  return (
    <>
      <Row wrap gap="sm">
        <Stack grow>
          <GroupLabel title="Just scanned" />
        </Stack>
        <Pill tone="success" label={`${formatNumber(countScans('added'))} added`} />
        {refusedCount > 0 && (
          <Pill tone="danger" label={`${formatNumber(refusedCount)} not added`} />
        )}
      </Row>
      <ExpandableListCard items={scans} renderRow={renderScan} />
    </>
  );
}
