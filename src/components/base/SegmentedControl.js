import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { spacing } from '../../styles/theme';
import { formatNumber } from '../../utils/format';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.2;
const AVERAGE_CHARACTER_WIDTH = 6.6;

function formatSegment({ label, count }, separator) {
  return count ? `${label}${separator}${formatNumber(count)}` : label;
}

function estimateWidth(options, fontScale) {
  const characterCount = options.map((option) => formatSegment(option, ' ')).join('').length;
  const textWidth = characterCount * AVERAGE_CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return textWidth + options.length * spacing.md;
}

/**
 * Tabs within a screen. Where one line is too narrow, every count moves below its label.
 * @param {object} props
 * @param {{ value: string, label: string, count?: number }[]} props.options A count of 0 is hidden.
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 * @param {boolean} [props.onHeader] Uses the colors for the green Header.
 */
export function SegmentedControl({ options, value, onChange, onHeader = false }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const separator = estimateWidth(options, fontScale) > width - 2 * spacing.lg ? '\n' : ' ';
  const [idleColor, selectedColor] = onHeader
    ? ['onHeader', 'brandDeep']
    : ['neutral', 'onPrimary'];
  const selectedStyle = onHeader ? styles.selectedOnHeader : styles.selected;

  return (
    <View role="tablist" style={[styles.track, onHeader && styles.trackOnHeader]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="secondaryBold"
                color={isSelected ? selectedColor : idleColor}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatSegment(option, separator)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.border },
  trackOnHeader: { backgroundColor: colors.headerControl },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.target,
    minHeight: sizes.target,
    padding: 3,
  },
  segment: { flexGrow: 1, justifyContent: 'center', padding: 3, borderRadius: radii.input - 3 },
  selected: { backgroundColor: colors.primary },
  selectedOnHeader: { backgroundColor: colors.white },
}));
