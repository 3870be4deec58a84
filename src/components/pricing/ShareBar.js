import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../../styles/createStyles';
import { useEasedValue } from '../../styles/useEasedValue';

function Share({ amountJmd, color }) {
  const styles = useStyles();
  const weight = useEasedValue(amountJmd);
  const growStyle = useAnimatedStyle(() => ({ flexGrow: weight.get() }));
  return <Animated.View style={[styles.share, { backgroundColor: color }, growStyle]} />;
}

/** A bar that is divided in proportion to the amounts of an estimate's `lines`. */
export function ShareBar({ lines }) {
  const styles = useStyles();
  const chargedLines = lines.filter(({ amountJmd }) => amountJmd > 0);
  return (
    <View style={styles.bar}>
      {chargedLines.length === 0 && <View style={styles.share} />}
      {chargedLines.map(({ label, color, amountJmd }) => (
        <Share key={label} amountJmd={amountJmd} color={color} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  bar: { flexDirection: 'row', gap: 3, marginTop: spacing.sm, marginBottom: spacing.xs },
  share: {
    flexGrow: 1,
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
}));
