import { Fragment } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getNextKeyProps } from '../../hooks/useFormSubmit';
import { Text } from '../base/Text';
import { Field } from '../form/Field';
import { NumberField } from '../form/NumberField';
import { Row } from '../layout/Row';
import {
  DIMENSION_LABELS,
  DIMENSION_NAMES,
  findRouteOption,
  validateNotBarcode,
} from './measurementValues';

const isSeaFreight = (route) => findRouteOption(route).mode === 'sea';

function validateDimension(text, values) {
  if (text.trim()) return validateNotBarcode(text);
  if (isSeaFreight(values.route)) return 'Sea freight needs the length, width and height.';
  return DIMENSION_NAMES.every((name) => !values[name].trim()) || 'Enter all three sizes, or none.';
}

/**
 * The weight and the three dimensions on one line, with their first error below it.
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form Has the values of `toMeasurementValues`.
 * @param {boolean} [props.isSizeRequired] For a package whose dimensions are already recorded.
 * @param {() => void} props.onSubmit Called by the return key of the last required field.
 */
export function MeasurementFields({ form, isSizeRequired = false, onSubmit }) {
  const { control } = form;
  const { fontScale } = useWindowDimensions();
  const { errors } = useFormState({ control });
  const route = useWatch({ control, name: 'route' });
  const error = ['weightLb', ...DIMENSION_NAMES].map((name) => errors[name]).find(Boolean);
  const getKeyProps = (nextName) =>
    nextName
      ? getNextKeyProps(form, nextName)
      : { returnKeyType: 'go', submitBehavior: 'submit', onSubmitEditing: onSubmit };

  return (
    <Field error={error?.message}>
      <Row wrap align="flex-end">
        <NumberField
          hideError
          control={control}
          name="weightLb"
          label="Weight"
          suffix="lb"
          rules={{ required: 'Enter the weight.', validate: validateNotBarcode }}
          style={{ flexGrow: 1, flexBasis: 96 * fontScale }}
          {...getKeyProps(isSeaFreight(route) && 'lengthIn')}
        />
        <Field
          label="Size in inches"
          style={{ flexGrow: 2, flexShrink: 1, flexBasis: 212 * fontScale }}
        >
          <Row gap="xs">
            {DIMENSION_NAMES.map((name, index) => (
              <Fragment key={name}>
                {index > 0 && (
                  <Text aria-hidden color="textMuted">
                    ×
                  </Text>
                )}
                <NumberField
                  hideError
                  control={control}
                  name={name}
                  aria-label={DIMENSION_LABELS[name]}
                  placeholder={DIMENSION_LABELS[name][0]}
                  rules={{
                    required: isSizeRequired && 'A recorded size can be changed, but not removed.',
                    validate: validateDimension,
                    deps: DIMENSION_NAMES,
                  }}
                  style={styles.dimension}
                  {...getKeyProps(DIMENSION_NAMES[index + 1])}
                />
              </Fragment>
            ))}
          </Row>
        </Field>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ dimension: { flex: 1 } });
