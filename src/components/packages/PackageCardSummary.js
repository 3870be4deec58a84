import { StyleSheet } from 'react-native';
import { formatJmd, formatParcelSize } from '../../utils/format';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { StatusPill } from './StatusPill';

/** The last row of a PackageCard: status, missing invoice, size and charge. */
export function PackageCardSummary({ parcel }) {
  const size = formatParcelSize(parcel);
  const charge = formatJmd(parcel.estimatedChargeJmd);
  return (
    <Row wrap gap="xs">
      <StatusPill parcel={parcel} />
      {parcel.needsInvoice && <Pill label="Invoice needed" tone="warning" />}
      <Text variant="secondary" color="textMuted" style={styles.figures}>
        {size}
        {size && charge && ' · '}
        <Text variant="secondaryBold">{charge}</Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { marginLeft: 'auto' } });
