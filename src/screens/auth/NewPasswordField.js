import { PasswordField } from '../../components/form/PasswordField';

const RULES = {
  required: 'Choose a password.',
  minLength: { value: 8, message: 'Use at least 8 characters.' },
};

/** The `password` field of a form that sets one. */
export function NewPasswordField(fieldProps) {
  return (
    <PasswordField
      name="password"
      label="New password"
      hint="At least 8 characters."
      rules={RULES}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
