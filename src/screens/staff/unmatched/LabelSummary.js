import { IconTile } from '../../../components/base/IconTile';
import { Pill } from '../../../components/base/Pill';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { formatWeight, joinDetails } from '../../../utils/format';
import { formatRecency } from '../../../utils/formatDate';
import { PackagePhoto } from '../packages/PackagePhoto';

const PHOTO_SIZE = 84;

/**
 * What identifies a box: its photo, which opens full screen, and what its label said.
 * @param {{ parcel: import('../../../services/schema').Package }} props
 */
export function LabelSummary({ parcel }) {
  const { accountNumber, customer } = parcel;
  const labelAccount = accountNumber ? `Label says ${accountNumber}` : 'No account on the label';

  return (
    <Row>
      {parcel.photoUrl ? (
        <PackagePhoto
          photoUrl={parcel.photoUrl}
          style={{ width: PHOTO_SIZE, height: PHOTO_SIZE }}
        />
      ) : (
        <IconTile icon="cube-outline" tone="neutral" size={PHOTO_SIZE} />
      )}
      <Stack grow gap="xs">
        <Text variant="label">{parcel.trackingNumber}</Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(
            parcel.courier,
            formatWeight(parcel.weightLb),
            formatRecency(parcel.receivedAt),
          )}
        </Text>
        <Row>
          <Pill
            tone={accountNumber ? 'warning' : 'neutral'}
            label={customer ? `Now with ${customer.fullName}` : labelAccount}
          />
        </Row>
      </Stack>
    </Row>
  );
}
