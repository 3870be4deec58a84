import { Card } from '../base/Card';
import { IconTile } from '../base/IconTile';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';

/**
 * A card that explains a state of the account, above the button in `children` that resolves it.
 * @param {{ icon: string, tone: import('../../styles/theme').Tone, title: string, message: string }} props
 */
export function NoticeCard({ icon, tone, title, message, children }) {
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Stack grow gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
