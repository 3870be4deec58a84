import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { formatJmd, formatParcelSize, formatUsd } from '../../utils/format';
import { formatRecency } from '../../utils/formatDate';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { StatusPill } from './StatusPill';

/** The last row of a PackageCard: status, size and charge. A pre-alert shows its value instead. */
export function PackageCardSummary({ parcel }) {
  const measure =
    parcel.status === 'prealerted' && parcel.declaredValueUsd
      ? `Value ${formatUsd(parcel.declaredValueUsd)}`
      : formatParcelSize(parcel);
  const charge = formatJmd(parcel.estimatedChargeJmd);
  const deliveredAt = parcel.status === 'delivered' && parcel.events.at(-1).at;
  return (
    <Row wrap gap="xs">
      <StatusPill parcel={parcel} />
      {parcel.needsInvoice && <Pill label="Invoice needed" tone="warning" />}
      {deliveredAt && (
        <Text variant="caption" color="textMuted" style={styles.date}>
          {formatRecency(deliveredAt)}
        </Text>
      )}
      <Text variant="secondary" color="textMuted" style={styles.figures}>
        {measure}
        {measure && charge && ' · '}
        <Text variant="secondaryBold">{charge}</Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { marginLeft: spacing.xs },
  figures: { marginLeft: 'auto' },
});
