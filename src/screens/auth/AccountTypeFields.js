import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';

const ACCOUNT_TYPE_OPTIONS = [
  { value: 'individual', label: 'Individual', icon: 'person-outline' },
  { value: 'business', label: 'Business', icon: 'briefcase-outline' },
];

/** The `accountType` field and, for a business, `companyName`. */
export function AccountTypeFields({ control }) {
  const accountType = useWatch({ control, name: 'accountType' });
  return (
    <>
      <ChoiceField
        control={control}
        name="accountType"
        label="Account type"
        options={ACCOUNT_TYPE_OPTIONS}
      />
      {accountType === 'business' && (
        <TextField
          control={control}
          name="companyName"
          label="Company name"
          rules={{ required: 'Enter your company name.' }}
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="done"
        />
      )}
    </>
  );
}
