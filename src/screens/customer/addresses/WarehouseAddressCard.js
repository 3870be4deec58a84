import { useState } from 'react';
import { StyleSheet } from 'react-native';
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

/**
 * An overseas address, which expands into the lines that shops ask for one by one.
 * @param {object} props
 * @param {import('../../../services/schema').WarehouseAddress} props.address
 * @param {{ fullName: string, accountNumber: string }} props.customer
 * @param {boolean} props.initiallyExpanded
 */
export function WarehouseAddressCard({ address, customer, initiallyExpanded }) {
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  const { label, summary, icon, tone } = getWarehouseService(address.id);
  const addressName = `${label} address`;
  const toggleExpanded = () => setIsExpanded(!isExpanded);

  return (
    <Card role="group" aria-label={addressName} style={styles.card}>
      <Row gap="sm">
        <Touchable aria-expanded={isExpanded} style={styles.heading} onPress={toggleExpanded}>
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
  heading: { flex: 1 },
});
