import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../styles/theme';
import { Text } from '../base/Text';

/**
 * A decorative month and day, in the position of an IconTile.
 * @param {{ date: string, tone: import('../../styles/theme').Tone }} props
 */
export function DateTile({ date, tone }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Text variant="captionBold" color={tone} allowFontScaling={false}>
        {dayjs(date).format('MMM')}
      </Text>
      <Text variant="heading" color={tone} allowFontScaling={false} style={styles.day}>
        {dayjs(date).format('D')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  day: { marginTop: -3 },
});
