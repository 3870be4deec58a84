import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/layout/Section';
import { getNextKeyProps } from '../../hooks/useFormSubmit';

/** Asks for the description and the value that a package received without a pre-alert lacks. */
export function ContentsFields({ form, parcel, readOnly }) {
  const needsDescription = parcel.description === '';
  const needsValue = parcel.declaredValueUsd === null;
  if (!needsDescription && !needsValue) return null;

  return (
    <Section title="What’s in the package">
      {needsDescription && (
        <TextField
          control={form.control}
          name="description"
          label="Description"
          placeholder="e.g. Running shoes"
          maxLength={500}
          readOnly={readOnly}
          returnKeyType="done"
          rules={{ validate: (text) => text.trim() !== '' || 'Say what’s in the package.' }}
          {...(needsValue && getNextKeyProps(form, 'declaredValueUsd'))}
        />
      )}
      {needsValue && (
        <NumberField
          control={form.control}
          name="declaredValueUsd"
          label="Value"
          prefix="US$"
          hint="The total on the invoice."
          readOnly={readOnly}
          returnKeyType="done"
          rules={{ required: 'Enter the value.' }}
        />
      )}
    </Section>
  );
}
