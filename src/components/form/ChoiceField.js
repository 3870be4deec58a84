import { StyleSheet } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { Row } from '../layout/Row';
import { ChoiceCard } from './ChoiceCard';
import { Field } from './Field';

/**
 * Picks one of a few options, shown as cards: two in a row where they fit, or one with `stacked`.
 * @param {import('./Field').FieldProps & { options: import('../overlay/OptionSheet').Option[], stacked?: boolean }} props
 */
export function ChoiceField({ control, name, rules, label, hint, options, stacked = false }) {
  const { field, fieldState } = useFormField({ control, name, rules });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} wrap gap="sm" align="stretch">
        {options.map((option) => (
          <ChoiceCard
            key={option.value}
            option={option}
            selected={option.value === field.value}
            style={stacked ? styles.fullWidth : styles.halfWidth}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
});
