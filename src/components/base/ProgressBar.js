import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../../styles/createStyles';
import { useEasedValue } from '../../styles/useEasedValue';

/**
 * `progress` runs from 0 to 1; `label` is the accessible name.
 * @param {{ progress: number, label: string }} props
 */
export function ProgressBar({ progress, label }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const fillPercent = useEasedValue(percent);
  const widthStyle = useAnimatedStyle(() => ({ width: `${fillPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
}));
