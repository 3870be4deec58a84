import { useRef } from 'react';
import { Button } from '../../src/components/base/Button';
import { Sheet } from '../../src/components/overlay/Sheet';
import { getInitialDate } from '../../src/platform/calendarDate';
import { useTheme } from '../../src/styles/theme';

/** @param {import('../../src/platform/types').DatePickerProps} props */
export function DatePicker({ onSelect, onDismiss, ...dates }) {
  const theme = useTheme();
  const inputRef = useRef(null);

  function confirmDate() {
    if (inputRef.current.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <Sheet
      visible
      title="Choose a date"
      onClose={onDismiss}
      footer={<Button title="Done" onPress={confirmDate} />}
    >
      <input
        ref={inputRef}
        required
        type="date"
        aria-label="Calendar date"
        defaultValue={getInitialDate(dates)}
        min={dates.minimumDate}
        max={dates.maximumDate}
        style={getInputStyle(theme)}
      />
    </Sheet>
  );
}

function getInputStyle({ colors, isDark, radii, sizes, spacing, type }) {
  return {
    ...type.input,
    height: sizes.control,
    paddingInline: spacing.lg,
    border: `1px solid ${colors.borderStrong}`,
    borderRadius: radii.input,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
  };
}
