import { useWatch } from 'react-hook-form';
import { Chip } from '../base/Chip';
import { TextField } from '../form/TextField';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';

/**
 * The `recipientName` field, with a chip that fills in the account holder's name.
 * @param {{ form: import('react-hook-form').UseFormReturn, label: string, customerName: string }} props
 */
export function RecipientField({ form, label, customerName }) {
  const recipientName = useWatch({ control: form.control, name: 'recipientName' });
  return (
    <Stack gap="xs">
      <TextField
        control={form.control}
        name="recipientName"
        label={label}
        placeholder="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={100}
        rules={{ validate: (text) => text.trim() !== '' || 'Enter the name of the person.' }}
      />
      <Row>
        <Chip
          icon="person-outline"
          label={customerName}
          aria-label={`Use ${customerName}`}
          selected={recipientName === customerName}
          onPress={() =>
            form.setValue('recipientName', customerName, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Row>
    </Stack>
  );
}
