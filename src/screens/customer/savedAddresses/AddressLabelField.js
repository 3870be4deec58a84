import { useWatch } from 'react-hook-form';
import { Chip } from '../../../components/base/Chip';
import { ADDRESS_LABELS } from '../../../components/delivery/addressLabels';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';

/** The `label` field, with chips for the usual labels. */
export function AddressLabelField({ form }) {
  const currentLabel = useWatch({ control: form.control, name: 'label' });
  return (
    <Stack gap="xs">
      <TextField
        control={form.control}
        name="label"
        label="Address name"
        placeholder="Type a name, or pick one below"
        autoCapitalize="words"
        maxLength={60}
        rules={{ required: 'Give this address a name.' }}
        {...getNextKeyProps(form, 'line1')}
      />
      <Row wrap gap="sm">
        {ADDRESS_LABELS.map(({ label, icon }) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            selected={label === currentLabel}
            onPress={() =>
              form.setValue('label', label, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </Row>
    </Stack>
  );
}
