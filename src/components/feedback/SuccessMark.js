import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { ScaleIn } from './ScaleIn';

const RAYS_DELAY_MS = 160;
const RAY_ANGLES = [0, 30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330];

/**
 * A check mark that springs in with a burst of rays, unless the system reduces motion.
 * @param {{ size?: number }} props
 */
export function SuccessMark({ size = 144 }) {
  const { colors, tones } = useTheme();
  const canvas = { width: size, height: size, viewBox: '-72 -72 144 144' };

  return (
    <View aria-hidden style={{ width: size, height: size, alignSelf: 'center' }}>
      <ScaleIn delayMs={RAYS_DELAY_MS} style={StyleSheet.absoluteFill}>
        <Svg {...canvas}>
          {RAY_ANGLES.map((angle, index) => (
            <Path
              key={angle}
              d={index % 2 ? 'M0-62v-1' : 'M0-60v-8'}
              transform={`rotate(${angle})`}
              stroke={index % 2 ? colors.brandLight : colors.accent}
              strokeWidth={4}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </ScaleIn>
      <ScaleIn>
        <Svg {...canvas}>
          <Circle r={51} fill={tones.success.fill} />
          <Circle r={38} fill={colors.primary} />
          <Path
            d="M-15 1l10 10 20-22"
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </ScaleIn>
    </View>
  );
}
