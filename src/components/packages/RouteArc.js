import { useWindowDimensions, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { createStyles } from '../../styles/createStyles';
import { spacing, useTheme } from '../../styles/theme';
import { Icon } from '../base/Icon';

const HEIGHT = 60;
const MARKER_SIZE = 34;
const INSET = MARKER_SIZE / 2;
const BASELINE = HEIGHT - INSET;

const formatPoint = ({ x, y }) => `${x} ${y}`;

function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

// Splits a quadratic Bézier curve at `progress` with De Casteljau's algorithm.
function splitArc(width, progress) {
  const start = { x: INSET, y: BASELINE };
  const end = { x: width - INSET, y: BASELINE };
  const control = { x: width / 2, y: 2 * INSET - BASELINE };
  const firstControl = interpolatePoint(start, control, progress);
  const secondControl = interpolatePoint(control, end, progress);
  const marker = interpolatePoint(firstControl, secondControl, progress);
  return {
    start,
    end,
    marker,
    completedPath: `M${formatPoint(start)}Q${formatPoint(firstControl)} ${formatPoint(marker)}`,
    remainingPath: `M${formatPoint(end)}Q${formatPoint(secondControl)} ${formatPoint(marker)}`,
  };
}

/**
 * An arc as wide as the screen's gutters, with a marker at `progress`, from 0 to 1.
 * @param {{ progress: number, icon: string }} props
 */
export function RouteArc({ progress, icon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const { start, end, marker, completedPath, remainingPath } = splitArc(width, progress);

  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round">
        <Path
          d={remainingPath}
          stroke={colors.onHeaderMuted}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeDasharray="2 7"
        />
        <Path d={completedPath} stroke={colors.accent} strokeWidth={3} />
        <Circle cx={start.x} cy={start.y} r={5} fill={colors.accent} />
        <Circle
          cx={end.x}
          cy={end.y}
          r={4.5}
          fill={colors.brandDeep}
          stroke={colors.onHeader}
          strokeWidth={2}
        />
      </Svg>
      <View style={[styles.marker, { left: marker.x - INSET, top: marker.y - INSET }]}>
        <Icon name={icon} size={18} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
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
