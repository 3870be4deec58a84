import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { IconTile } from '../../../components/base/IconTile';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { getWarehouseService } from '../../../constants/services';
import { copyText } from '../../../utils/copyText';
import { AddressLines } from './AddressLines';
import { AddressSummary } from './AddressSummary';

// With large text, the Copy button wraps below the heading.
const HEADING_WIDTH = 150;

/**
 * An overseas address, which expands into the lines that shops ask for one by one.
 * @param {object} props
 * @param {import('../../../services/schema').WarehouseAddress} props.address
 * @param {{ fullName: string, accountNumber: string }} props.customer
 * @param {boolean} props.initiallyExpanded
 */
export function WarehouseAddressCard({ address, customer, initiallyExpanded }) {
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  const { fontScale } = useWindowDimensions();
  const { label, summary, icon, tone } = getWarehouseService(address.id);
  const addressName = `${label} address`;
  const toggleExpanded = () => setIsExpanded(!isExpanded);

  return (
    <Card role="group" aria-label={addressName} style={styles.card}>
      <Row wrap gap="sm">
        <Touchable
          aria-expanded={isExpanded}
          style={{ flexGrow: 1, width: HEADING_WIDTH * fontScale, maxWidth: '100%' }}
          onPress={toggleExpanded}
        >
          <Row>
            <IconTile icon={icon} tone={tone} />
            <Stack grow gap="none">
              <Text variant="label">{label}</Text>
              <Text variant="secondary" color="textMuted">
                {summary}
              </Text>
            </Stack>
          </Row>
        </Touchable>
        <Button
          compact
          variant="soft"
          icon="copy-outline"
          title="Copy"
          aria-label={`Copy ${addressName}`}
          onPress={() => copyText(address.lines.join('\n'), addressName)}
        />
      </Row>
      {isExpanded ? (
        <AddressLines address={address} accountNumber={customer.accountNumber} />
      ) : (
        <AddressSummary lines={address.lines} customer={customer} onExpand={toggleExpanded} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 6 },
});
