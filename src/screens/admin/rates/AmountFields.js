import { useWindowDimensions } from 'react-native';
import { NumberField } from '../../../components/form/NumberField';
import { Row } from '../../../components/layout/Row';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';

const MIN_FIELD_WIDTH = 120;
const RULES = { required: 'Enter an amount.' };

/**
 * Required NumberFields in two columns, or in one at a large text size.
 * @param {{ form: import('react-hook-form').UseFormReturn, fields: object[] }} props
 */
export function AmountFields({ form, fields }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-start">
      {fields.map((field, index) => (
        <NumberField
          key={field.name}
          control={form.control}
          rules={RULES}
          returnKeyType="done"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}
          {...field}
          {...(index < fields.length - 1 && getNextKeyProps(form, fields[index + 1].name))}
        />
      ))}
    </Row>
  );
}
