import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useFormField } from '../../hooks/useFormField';
import { formatDateWithYear } from '../../utils/formatDate';
import { Touchable } from '../base/Touchable';
import { Field } from './Field';
import { PickerFrame } from './PickerFrame';

/**
 * Picks a date with the system's calendar. Every date is a `YYYY-MM-DD` string.
 * @param {import('./Field').FieldProps & { minimumDate?: string, maximumDate?: string }} props
 */
export function DateField({ control, name, rules, label, hint, minimumDate, maximumDate, style }) {
  const { DatePicker } = usePlatform();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useFormField({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const text = value && formatDateWithYear(value);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Touchable ref={ref} aria-label={text ? `${label}: ${text}` : label} onPress={openPicker}>
        <PickerFrame
          text={text}
          placeholder="Choose a date"
          icon="calendar-outline"
          focused={isOpen}
          invalid={fieldState.invalid}
        />
      </Touchable>
      {isOpen && (
        <DatePicker
          value={value || null}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
