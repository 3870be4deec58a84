import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../../utils/format';
import { Row } from '../layout/Row';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

/**
 * A cell of a ShortcutGrid.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} props.icon
 * @param {import('../../styles/theme').Tone} [props.tone]
 * @param {number} [props.count]
 * @param {() => void} props.onPress
 */
export function ShortcutTile({ title, subtitle, icon, tone, count, onPress }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <Card style={[styles.tile, { flexBasis }]} onPress={onPress}>
      <Row gap="xs" justify="space-between">
        <IconTile icon={icon} tone={tone} />
        {count !== undefined && (
          <Text variant="title" color={count ? 'text' : 'textMuted'}>
            {formatNumber(count)}
          </Text>
        )}
      </Row>
      <View>
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 8, padding: 12 } });
