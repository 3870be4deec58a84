import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';
import { buildTextRules } from './textRules';

export function PurchaseFields({ form, isValueLocked }) {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="store"
        rules={buildTextRules('Enter the store you bought from.', 100)}
        label="Store"
        placeholder="Amazon, Shein, Taobao…"
        autoCapitalize="words"
        {...getNextKeyProps(form, 'description')}
      />
      <TextField
        control={control}
        name="description"
        rules={buildTextRules('Say what’s in the package.', 500)}
        label="Description"
        placeholder="What’s in the package?"
        {...getNextKeyProps(form, 'declaredValueUsd')}
      />
      <NumberField
        control={control}
        name="declaredValueUsd"
        rules={{ required: 'Enter what you paid.' }}
        label="Value"
        prefix="US$"
        placeholder="0.00"
        readOnly={isValueLocked}
        hint={isValueLocked ? 'Set by your approved invoice.' : 'The total on your invoice.'}
        returnKeyType="done"
      />
    </>
  );
}
