import { View } from 'react-native';
import { useTheme } from '../../styles/theme';

/** @param {{ width?: number|string, height?: number }} props */
export function SkeletonBlock({ width = '100%', height = 12 }) {
  const { colors, radii } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.tile, backgroundColor: colors.border }} />
  );
}
