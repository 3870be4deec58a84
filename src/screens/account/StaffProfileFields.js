import { TextField } from '../../components/form/TextField';
import { getNextKeyProps } from '../../hooks/useFormSubmit';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { EmailChangeFields } from './EmailChangeFields';

export function StaffProfileFields({ form }) {
  return (
    <>
      <ScreenIntro icon="id-card-outline" title="Your staff account">
        Customers see your name on your support replies.
      </ScreenIntro>
      <TextField
        control={form.control}
        name="fullName"
        label="Full name"
        rules={{ required: 'Enter your full name.' }}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...getNextKeyProps(form, 'email')}
      />
      <EmailChangeFields control={form.control} />
    </>
  );
}
