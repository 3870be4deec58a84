import dayjs from 'dayjs';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { createStyles } from '../../../styles/createStyles';
import { spacing } from '../../../styles/theme';
import { formatLongDate } from '../../../utils/formatDate';

const DAY_WIDTH = 58;
const MAX_FONT_SCALE = 1.5;
const DAYS_BEFORE_SELECTION = 2;

/**
 * A horizontal list of `YYYY-MM-DD` dates, which keeps the selected one in view.
 * @param {{ dates: string[], value: string, onChange: (date: string) => void }} props
 */
export function DateStrip({ dates, value, onChange }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const selectedIndex = dates.indexOf(value);

  useEffect(() => {
    const firstVisibleIndex = Math.max(selectedIndex - DAYS_BEFORE_SELECTION, 0);
    scrollViewRef.current.scrollTo({ x: firstVisibleIndex * (DAY_WIDTH + spacing.sm) });
  }, [selectedIndex]);

  function selectDate(date) {
    Haptics.selectionAsync();
    onChange(date);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Delivery date"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((date) => {
        const isSelected = date === value;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatLongDate(date)}
            aria-checked={isSelected}
            style={[styles.day, isSelected && styles.selectedDay]}
            onPress={() => selectDate(date)}
          >
            <Text
              variant="caption"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {dayjs(date).format('ddd')}
            </Text>
            <Text
              variant="heading"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {dayjs(date).format('D')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  strip: { marginHorizontal: -spacing.lg },
  days: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
