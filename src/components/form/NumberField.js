import { formatNumber } from '../../utils/format';
import { parseNumber } from '../../utils/parseNumber';
import { TextField } from './TextField';

function validateNumber(text, { allowZero, max, prefix }) {
  const { value, currency, error } = parseNumber(text);
  if (error) return error;
  if (currency && currency !== prefix) {
    return prefix ? `Enter this amount in ${prefix}.` : 'Enter the number without a currency.';
  }
  if (value === 0 && !allowZero) return 'Enter a number greater than 0.';
  if (value > max) return `Enter ${formatNumber(max)} or less.`;
  return true;
}

/**
 * A TextField for a number greater than 0. The form holds the typed text: read it with
 * `parseNumber(text).value`. `prefix` is the currency, `US$` or `J$`. A `rules.validate` function
 * runs only on text that passes these checks.
 * @param {import('./Field').FieldProps & { allowZero?: boolean, max?: number }} props
 */
export function NumberField({ rules, allowZero = false, max = Infinity, prefix, ...fieldProps }) {
  const validate = {
    number: (text) => validateNumber(text, { allowZero, max, prefix }),
    custom: (text, formValues) => rules?.validate?.(text, formValues),
  };
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      prefix={prefix}
      rules={{ ...rules, validate }}
      {...fieldProps}
    />
  );
}
