import { Row } from '../layout/Row';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A line of secondary text after a small icon.
 * @param {{ icon: string, color?: string, children: React.ReactNode }} props
 */
export function IconText({ icon, color = 'textMuted', children }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color}>
        {children}
      </Text>
    </Row>
  );
}
