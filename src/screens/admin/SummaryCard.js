import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Pill } from '../../components/base/Pill';
import { Text } from '../../components/base/Text';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';

/**
 * A record in an admin list: a heading with a status, above the details in `children`.
 * @param {object} props
 * @param {React.ReactNode} props.leading An IconTile or a DateTile.
 * @param {string} props.title
 * @param {string} props.subtitle
 * @param {{ label: string, tone: import('../../styles/theme').Tone }} [props.status]
 * @param {() => void} [props.onPress] Opens the record's editor.
 */
export function SummaryCard({ leading, title, subtitle, status, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <Row>
        {leading}
        <Row wrap gap="xs" justify="space-between" style={styles.heading}>
          <Stack gap="none" style={styles.titles}>
            <Text variant="label">{title}</Text>
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          </Stack>
          {status && <Pill label={status.label} tone={status.tone} />}
        </Row>
        {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  titles: { maxWidth: '100%' },
});
