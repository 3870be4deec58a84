import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Row } from './Row';

/**
 * The muted heading of a run of list rows, such as "Pinned".
 * @param {{ title: string, icon?: string }} props
 */
export function GroupLabel({ title, icon }) {
  return (
    <Row gap="xs">
      {icon && <Icon name={icon} size={14} color="textMuted" />}
      <Text role="heading" aria-level={2} variant="secondaryBold" color="textMuted">
        {title}
      </Text>
    </Row>
  );
}
