import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Field } from '../../../components/form/Field';
import { NumberField } from '../../../components/form/NumberField';
import { Row } from '../../../components/layout/Row';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';
import { spacing } from '../../../styles/theme';
import { getSizeNames, isPricedByVolume } from './estimateParams';

const FIELD_PROPS = {
  weightLb: { label: 'Weight', suffix: 'lb', max: 1000 },
  cubicFt: { label: 'Size', suffix: 'cu ft', max: 2500 },
  lengthIn: { label: 'Length', suffix: 'in', max: 1000 },
  widthIn: { label: 'Width', suffix: 'in', max: 1000 },
  heightIn: { label: 'Height', suffix: 'in', max: 1000 },
  valueUsd: { label: 'Value', prefix: 'US$', max: 100_000, placeholder: 'Optional' },
};

/**
 * The size that `mode` is priced by, and the value.
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {import('../../../services/schema').RateMode} props.mode
 * @param {string} [props.volumeError] The server's message about the product of the dimensions.
 */
export function CargoFields({ form, mode, volumeError }) {
  const usesDimensions = useWatch({ control: form.control, name: 'usesDimensions' });
  const names = [...getSizeNames(mode, usesDimensions), 'valueUsd'];

  return (
    <>
      <Field error={volumeError}>
        <Row wrap align="flex-start">
          {names.map((name, index) => (
            <NumberField
              key={name}
              control={form.control}
              name={name}
              returnKeyType="done"
              style={styles.field}
              {...FIELD_PROPS[name]}
              {...(names[index + 1] && getNextKeyProps(form, names[index + 1]))}
            />
          ))}
        </Row>
      </Field>
      {isPricedByVolume(mode) && (
        <Button
          variant="link"
          icon={usesDimensions ? 'create-outline' : 'cube-outline'}
          title={usesDimensions ? 'Enter cubic feet instead' : 'Work it out from the box size'}
          style={styles.toggle}
          onPress={() => form.setValue('usesDimensions', !usesDimensions)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, width: '40%' },
  toggle: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -spacing.sm },
});
