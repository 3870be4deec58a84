import { TextField } from '../../components/form/TextField';

const RULES = {
  required: 'Enter an e-mail address.',
  pattern: { value: /^\s*\S+@\S+\s*$/, message: 'Enter an e-mail address like name@example.com.' },
};

/** The `email` field of a form. */
export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="E-mail"
      placeholder="name@example.com"
      rules={RULES}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
