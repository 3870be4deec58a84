import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';

/**
 * @param {object} props
 * @param {number} props.value The number of filled segments.
 * @param {number} props.total
 * @param {import('../../styles/theme').Tone} [props.tone] The tone of the last filled segment.
 */
export function ProgressSegments({ value, total, tone = 'success' }) {
  const { colors, tones } = useTheme();

  function getSegmentColor(step) {
    if (step === value) return tones[tone].solid;
    return step < value ? colors.primary : colors.border;
  }

  return (
    <View role="img" aria-label={`Step ${value} of ${total}`} style={styles.track}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: getSegmentColor(index + 1) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
