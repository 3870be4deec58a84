import { Card } from '../../../components/base/Card';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { ServiceIconTile } from '../../../components/packages/ServiceIconTile';
import { StatusProgress } from '../../../components/packages/StatusProgress';
import { formatCount, formatVolume, formatWeight, joinDetails } from '../../../utils/format';
import { formatDate } from '../../../utils/formatDate';
import { ManifestStatusPill } from './ManifestStatusPill';

function formatManifestDetail(manifest) {
  const { hasDeparted, unapprovedInvoiceCount, mode } = manifest;
  if (!hasDeparted) return `Leaves ${formatDate(manifest.departureDate)}`;
  if (unapprovedInvoiceCount > 0) {
    return formatCount(unapprovedInvoiceCount, 'needs an invoice', 'need an invoice');
  }
  return mode === 'sea'
    ? formatVolume(manifest.totalCubicFt)
    : formatWeight(manifest.totalWeightLb);
}

/** @param {{ manifest: import('../../../services/schema').Manifest, onPress?: () => void }} props */
export function ManifestCard({ manifest, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row>
        <ServiceIconTile origin={manifest.origin} mode={manifest.mode} />
        <Stack grow gap="none">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="label">{manifest.reference}</Text>
            <ManifestStatusPill status={manifest.status} />
          </Row>
          <Text variant="secondary" color="textMuted">
            {joinDetails(
              formatCount(manifest.packageCount, 'package'),
              formatManifestDetail(manifest),
            )}
          </Text>
        </Stack>
      </Row>
      <StatusProgress parcel={manifest} />
    </Card>
  );
}
