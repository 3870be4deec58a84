import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../styles/theme';
import { formatInitials } from '../../utils/format';
import { Text } from './Text';

/** @param {{ name: string, size?: number, tone?: import('../../styles/theme').Tone }} props */
export function Avatar({ name, size = 44, tone = 'success' }) {
  const { tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].fill }]}
    >
      <Text
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
