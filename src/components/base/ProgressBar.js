import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';

/**
 * `progress` runs from 0 to 1; `label` is the accessible name.
 * @param {{ progress: number, label: string }} props
 */
export function ProgressBar({ progress, label }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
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
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
}));
