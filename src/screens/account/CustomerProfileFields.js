import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/layout/Section';
import { PARISH_OPTIONS } from '../../constants/parishes';
import { AccountTypeFields } from '../auth/AccountTypeFields';
import { ContactFields } from '../auth/ContactFields';
import { EmailChangeFields } from './EmailChangeFields';

export function CustomerProfileFields({ form }) {
  const { control } = form;
  return (
    <>
      <Section title="About you">
        <AccountTypeFields control={control} />
        <ContactFields form={form} returnKeyType="done" />
        <SelectField control={control} name="parish" label="Parish" options={PARISH_OPTIONS} />
      </Section>
      <Section title="For customs">
        <TextField
          control={control}
          name="trn"
          label="TRN (optional)"
          placeholder="123-456-789"
          hint="Your nine-digit Taxpayer Registration Number. We need it to clear goods that carry duty."
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="done"
        />
      </Section>
      <Section title="Signing in">
        <EmailChangeFields control={control} />
      </Section>
    </>
  );
}
