import { Platform } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { DialogSelect } from './DialogSelect';
import { Field } from './Field';
import { WheelSelect } from './WheelSelect';

const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;

/**
 * Picks one of many options with the system's picker. Option values are strings.
 * @param {import('./Field').FieldProps & { options: { value: string, label: string }[], placeholder?: string }} props
 */
export function SelectField({
  control,
  name,
  rules,
  label,
  hint,
  options,
  placeholder = 'Choose',
  style,
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useFormField({ control, name, rules });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Select
        ref={ref}
        label={label}
        placeholder={placeholder}
        options={options}
        selectedOption={options.find((option) => option.value === value)}
        invalid={fieldState.invalid}
        onChange={onChange}
      />
    </Field>
  );
}
