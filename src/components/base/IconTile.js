import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../styles/theme';
import { Icon } from './Icon';

/** @param {{ icon: string, tone?: import('../../styles/theme').Tone, size?: number }} props */
export function IconTile({ icon, tone = 'success', size = 44 }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
