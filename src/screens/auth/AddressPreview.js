import { useWatch } from 'react-hook-form';
import { Card } from '../../components/base/Card';
import { Divider } from '../../components/base/Divider';
import { IconTile } from '../../components/base/IconTile';
import { Pill } from '../../components/base/Pill';
import { Text } from '../../components/base/Text';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';

/** Shows the typed name as it will appear on the customer's shipping addresses. */
export function AddressPreview({ control }) {
  const fullName = useWatch({ control, name: 'fullName' }).trim();
  return (
    <Card>
      <Row>
        <IconTile icon="airplane-outline" tone="info" />
        <Stack grow gap="none">
          <Text variant="label" numberOfLines={1}>
            {fullName || 'Your name'}
          </Text>
          <Text variant="secondaryBold" color="primary">
            Suite SJ••••••, Florida
          </Text>
        </Stack>
        <Pill tone="warning" label="Free" />
      </Row>
      <Divider />
      <Text variant="secondary" color="textMuted">
        Your own USA and China addresses are ready as soon as you register.
      </Text>
    </Card>
  );
}
