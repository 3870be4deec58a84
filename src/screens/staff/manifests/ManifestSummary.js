import { Card } from '../../../components/base/Card';
import { DetailRow } from '../../../components/base/DetailRow';
import { Divider } from '../../../components/base/Divider';
import { Stat } from '../../../components/base/Stat';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { ServiceIconTile } from '../../../components/packages/ServiceIconTile';
import { StatusProgress } from '../../../components/packages/StatusProgress';
import { useBreakpoints } from '../../../styles/useBreakpoints';
import { formatCount, formatUsd, formatVolume, formatWeight } from '../../../utils/format';
import { formatDate } from '../../../utils/formatDate';
import { ExportManifestButton } from './ExportManifestButton';
import { ManifestStatusPill } from './ManifestStatusPill';

/**
 * The progress, dates and totals of a manifest.
 * @param {{ manifest: import('../../../services/schema').Manifest }} props
 */
export function ManifestSummary({ manifest }) {
  const { isNarrow } = useBreakpoints();
  const { origin, mode, packageCount, totalCubicFt } = manifest;

  return (
    <Card>
      <Row wrap justify="space-between">
        <Row>
          <ServiceIconTile origin={origin} mode={mode} />
          <Text variant={isNarrow ? 'label' : 'heading'}>
            {formatCount(packageCount, 'package')}
          </Text>
        </Row>
        <ManifestStatusPill status={manifest.status} />
      </Row>
      <StatusProgress parcel={manifest} />
      <DetailRow label="Departure" value={formatDate(manifest.departureDate)} />
      <DetailRow label="Expected arrival" value={formatDate(manifest.expectedArrivalDate)} />
      {packageCount > 0 && (
        <>
          <Divider />
          <Row wrap>
            <Stat label="Weight" value={formatWeight(manifest.totalWeightLb)} />
            {totalCubicFt > 0 && <Stat label="Volume" value={formatVolume(totalCubicFt)} />}
            <Stat label="Declared value" value={formatUsd(manifest.totalValueUsd)} />
          </Row>
          <ExportManifestButton manifest={manifest} />
        </>
      )}
    </Card>
  );
}
