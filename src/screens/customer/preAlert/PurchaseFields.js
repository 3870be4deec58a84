import { StyleSheet } from 'react-native';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/layout/Row';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';
import { buildTextRules } from './textRules';

export function PurchaseFields({ form, isValueLocked }) {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="description"
        rules={buildTextRules('Say what’s in the package.', 500)}
        label="Description"
        placeholder="What’s in the package?"
        {...getNextKeyProps(form, 'store')}
      />
      <Row gap="sm" align="flex-start">
        <TextField
          control={control}
          name="store"
          rules={buildTextRules('Enter the store.', 100)}
          label="Store"
          placeholder="e.g. Amazon"
          autoCapitalize="words"
          style={styles.column}
          {...getNextKeyProps(form, 'declaredValueUsd')}
        />
        <NumberField
          control={control}
          name="declaredValueUsd"
          rules={{ required: 'Enter what you paid.' }}
          label="Value"
          prefix="US$"
          readOnly={isValueLocked}
          hint={isValueLocked ? 'Set by your approved invoice.' : undefined}
          returnKeyType="done"
          style={styles.column}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
