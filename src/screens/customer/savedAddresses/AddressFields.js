import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { PARISH_OPTIONS } from '../../../constants/parishes';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';

export function AddressFields({ form }) {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="line1"
        label="Street or district"
        placeholder="With a number, if there is one"
        autoCapitalize="words"
        autoComplete="address-line1"
        rules={{ required: 'Enter the street or district.' }}
        {...getNextKeyProps(form, 'line2')}
      />
      <TextField
        control={control}
        name="line2"
        label="Apartment, shop or lot (optional)"
        autoCapitalize="words"
        autoComplete="address-line2"
        {...getNextKeyProps(form, 'town')}
      />
      <TextField
        control={control}
        name="town"
        label="Town or community"
        autoCapitalize="words"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        returnKeyType="done"
        rules={{ required: 'Enter the town or community.' }}
      />
      <SelectField
        control={control}
        name="parish"
        label="Parish"
        options={PARISH_OPTIONS}
        rules={{ required: 'Choose the parish.' }}
      />
      <TextField
        multiline
        control={control}
        name="directions"
        label="Directions for the driver (optional)"
        placeholder="e.g. Yellow house opposite the basic school"
        hint="No street number? A landmark and the colour of the gate help."
      />
    </>
  );
}
