import { Card } from '../base/Card';
import { Divider } from '../base/Divider';
import { Icon } from '../base/Icon';
import { IconTile } from '../base/IconTile';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { AddressDirections } from './AddressDirections';
import { getAddressIconProps } from './addressLabels';
import { formatDeliveryAddress } from './deliveryFormat';

/**
 * An address with its directions and coordinates.
 * @param {{ address: import('../../services/schema').AddressInput, onPress?: () => void, children?: React.ReactNode }} props
 */
export function DeliveryAddressCard({ address, onPress, children }) {
  const hasDirections = Boolean(address.directions);
  const hasPin = address.lat !== null;
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile {...getAddressIconProps(address)} />
        <Stack grow gap="none">
          <Text variant="label">{address.label}</Text>
          <Text variant="secondary" color="textMuted">
            {formatDeliveryAddress(address)}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
      {(hasDirections || hasPin) && (
        <>
          <Divider />
          <Stack gap="sm">
            <AddressDirections address={address} />
          </Stack>
        </>
      )}
      {children}
    </Card>
  );
}
