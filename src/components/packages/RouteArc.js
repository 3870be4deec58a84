import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { createStyles } from '../../styles/createStyles';
import { spacing, useTheme } from '../../styles/theme';
import { useEasedValue } from '../../styles/useEasedValue';
import { Icon } from '../base/Icon';

const HEIGHT = 60;
const MARKER_SIZE = 34;
const INSET = MARKER_SIZE / 2;
const BASELINE = HEIGHT - INSET;
const RISE = HEIGHT - MARKER_SIZE;

/**
 * A parabola as wide as the screen's gutters, whose marker moves to `progress`, from 0 to 1.
 * @param {{ progress: number, icon: string }} props
 */
export function RouteArc({ progress, icon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const span = width - MARKER_SIZE;
  const arcPath = `M${INSET} ${BASELINE}q${span / 2} ${-2 * RISE} ${span} 0`;
  const canvasProps = { width, height: HEIGHT, fill: 'none', strokeLinecap: 'round' };

  const position = useEasedValue(progress, { initialValue: 0, durationMs: 900 });
  const clipStyle = useAnimatedStyle(() => ({ width: INSET + span * position.get() }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: span * position.get() },
      { translateY: RISE * (1 - 2 * position.get()) ** 2 },
    ],
  }));

  return (
    <View aria-hidden>
      <Svg {...canvasProps}>
        <Path
          d={arcPath}
          stroke={colors.onHeaderMuted}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeDasharray="2 7"
        />
        <Circle
          cx={INSET + span}
          cy={BASELINE}
          r={4.5}
          fill={colors.brandDeep}
          stroke={colors.onHeader}
          strokeWidth={2}
        />
      </Svg>
      <Animated.View style={[styles.clip, clipStyle]}>
        <Svg {...canvasProps}>
          <Path d={arcPath} stroke={colors.accent} strokeWidth={3} />
          <Circle cx={INSET} cy={BASELINE} r={5} fill={colors.accent} />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.marker, markerStyle]}>
        <Icon name={icon} size={18} color="onAccent" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  clip: { position: 'absolute', overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
