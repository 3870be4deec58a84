import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { spacing } from '../../styles/theme';
import { Text } from '../base/Text';
import { TextInput } from '../base/TextInput';
import { Field } from './Field';
import { InputFrame } from './InputFrame';

const MAX_LINE_LENGTH = 24;

function renderAffix(affix) {
  return typeof affix === 'string' ? (
    <Text color="textMuted" style={styles.affix}>
      {affix}
    </Text>
  ) : (
    affix
  );
}

// A phone treats `rows` as a maximum, and scrolls the other lines out of view.
function getLineBreakProps(text, fontScale) {
  return {
    multiline: true,
    blurOnSubmit: true,
    rows: text.length * fontScale > MAX_LINE_LENGTH || text.includes('\n') ? 2 : 1,
    style: styles.padded,
  };
}

/**
 * `prefix` and `suffix` are a unit or an element inside the frame. `style` applies to the whole
 * field, and other props go to the TextInput. `keepsLineBreaks` looks like one line but keeps the
 * line breaks of pasted text, which a single-line input drops. `hideError` leaves the message to an
 * enclosing Field.
 * @param {import('./Field').FieldProps & {
 *   prefix?: React.ReactNode, suffix?: React.ReactNode, keepsLineBreaks?: boolean, hideError?: boolean,
 * }} props
 */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  prefix,
  suffix,
  keepsLineBreaks = false,
  hideError = false,
  style,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useFormField({ control, name, rules });
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const error = hideError ? undefined : fieldState.error?.message;

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputFrame focused={isFocused} invalid={fieldState.invalid} readOnly={inputProps.readOnly}>
        {renderAffix(prefix)}
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={value ?? ''}
          style={inputProps.multiline && styles.multiline}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...(keepsLineBreaks && getLineBreakProps(value ?? '', fontScale))}
          {...inputProps}
        />
        {renderAffix(suffix)}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  affix: { flexShrink: 0 },
  padded: { paddingTop: 13, paddingBottom: 13 },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
