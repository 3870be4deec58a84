import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { useBreakpoints } from '../../styles/useBreakpoints';
import { ILLUSTRATION_MOTIFS } from './illustrationMotifs';

/** @param {{ name: keyof typeof ILLUSTRATION_MOTIFS }} props */
export function Illustration({ name }) {
  const { colors, tones } = useTheme();
  // In a short window the full size would push the action below it out of view.
  const scale = useBreakpoints().isShort ? 0.6 : 1;
  return (
    <View aria-hidden>
      <Svg width={160 * scale} height={150 * scale} viewBox="0 0 160 150">
        <Circle cx={80} cy={80} r={66} fill={tones.success.fill} />
        <Path
          d="M16 62C28 26 66 16 102 22"
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Path d="M140 6l-30 10 12 4zM140 6l-10 29-4-12z" fill={colors.brand} />
        <Path d="M140 6l-18 14-13 10 12-5-5 11 10-13z" fill={colors.brandLight} />
        {ILLUSTRATION_MOTIFS[name](colors)}
      </Svg>
    </View>
  );
}
