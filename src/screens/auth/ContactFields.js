import { TextField } from '../../components/form/TextField';
import { getNextKeyProps } from '../../hooks/useFormSubmit';

/** The `fullName` and `phone` fields. Other props go to the phone field. */
export function ContactFields({ form, ...phoneProps }) {
  return (
    <>
      <TextField
        control={form.control}
        name="fullName"
        label="Full name"
        placeholder="As on your ID"
        rules={{ required: 'Enter your full name.' }}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...getNextKeyProps(form, 'phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        placeholder="876-555-0142"
        rules={{ required: 'Enter your phone number.' }}
        inputMode="tel"
        autoComplete="tel"
        {...phoneProps}
      />
    </>
  );
}
