import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/base/Button';
import { Sheet } from '../components/overlay/Sheet';
import { useTheme } from '../styles/theme';
import { formatCalendarDate, getInitialDate, toPickerDates } from './calendarDate';

/** @param {import('./types').DatePickerProps} props */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <DateSheet {...props} />;
}

// The library's Android component resets the selection whenever a callback prop changes identity,
// so the dialog is opened once, imperatively.
function DateDialog({ onSelect, onDismiss, ...dates }) {
  const selectDate = useEffectEvent((date) => onSelect(formatCalendarDate(date)));
  const cancelSelection = useEffectEvent(() => onDismiss());
  const [pickerDates] = useState(() => toPickerDates({ ...dates, value: getInitialDate(dates) }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...pickerDates,
      mode: 'date',
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [pickerDates]);

  return null;
}

// The iOS calendar reports a change for its month wheel, and none for a tap on the preselected
// day, so a button confirms the selection.
function DateSheet({ onSelect, onDismiss, ...dates }) {
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => getInitialDate(dates));
  return (
    <Sheet
      visible
      title="Choose a date"
      onClose={onDismiss}
      footer={<Button title="Done" onPress={() => onSelect(selectedDate)} />}
    >
      <DateTimePicker
        {...toPickerDates({ ...dates, value: selectedDate })}
        mode="date"
        display="inline"
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(formatCalendarDate(date))}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
