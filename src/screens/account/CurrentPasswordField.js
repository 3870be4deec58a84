import { PasswordField } from '../../components/form/PasswordField';

/** The `currentPassword` field of a form. */
export function CurrentPasswordField(fieldProps) {
  return (
    <PasswordField
      name="currentPassword"
      label="Current password"
      rules={{ required: 'Enter your current password.' }}
      {...fieldProps}
    />
  );
}
